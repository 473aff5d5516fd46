import { MAX_NAME_LENGTH, quantitySchema } from '../entities/fields';
import { extractQuantity } from './extract-quantity';
import { normalizeText } from './normalize-text';
import { resolveMaterial } from './resolve-material';

export type ItemTextError = 'empty_name' | 'name_too_long' | 'invalid_quantity';

export interface ParsedItem {
  /** The material's name. An unknown or banned item keeps the typed name. */
  name: string;
  quantity: number;
  /** False when the text has no count and `quantity` is the default of 1. */
  hasQuantity: boolean;
  materialId: string | null;
}

export type ItemTextResult = ({ ok: true } & ParsedItem) | { ok: false; error: ItemTextError };

/** Leaves room for a quantity in words beside the longest name. */
const MAX_TEXT_LENGTH = MAX_NAME_LENGTH * 4;
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]+/g;
// U+200C and U+200D stay, because emoji sequences and some scripts need them.
const INVISIBLE_CHARACTERS = /(?!\s|\u200C|\u200D)[\p{Cc}\p{Cf}\p{Cs}]/gu;
const LIST_BULLET = /^(?:[-–—*·] |• ?|\d{1,2}[.)] )/;

function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULL_WIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'))
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LIST_BULLET, '');
}

/** Parses one typed item, such as "rubber band ×4", "two loo rolls" or "2 liter bottle". */
export function parseItemText(text: string): ItemTextResult {
  const cleanedText = cleanText(text);
  if (cleanedText.length > MAX_TEXT_LENGTH) return { ok: false, error: 'name_too_long' };

  const { name, quantity: typedQuantity } = extractQuantity(cleanedText);
  if (normalizeText(name) === '') return { ok: false, error: 'empty_name' };
  if ([...name].length > MAX_NAME_LENGTH) return { ok: false, error: 'name_too_long' };

  const quantity = typedQuantity ?? 1;
  if (!quantitySchema.safeParse(quantity).success) {
    return { ok: false, error: 'invalid_quantity' };
  }

  const material = resolveMaterial(name);
  return {
    ok: true,
    name: material && material.banWarning === null ? material.name : name,
    quantity,
    hasQuantity: typedQuantity !== null,
    materialId: material?.id ?? null,
  };
}
