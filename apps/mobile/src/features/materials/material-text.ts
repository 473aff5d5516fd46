import {
  findMaterial,
  getTool,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MIN_QUANTITY,
  nameSchema,
  toolIdSchema,
  type Category,
  type Condition,
  type ItemTextError,
} from '@kids-stem/domain';

export const CATEGORY_LABELS: Record<Category, string> = {
  craft: 'Craft',
  household: 'Household',
  electronic: 'Electronic',
  mechanical: 'Mechanical',
  toy_part: 'Toy part',
  fastener: 'Fastener',
  other: 'Other',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  good: 'Good',
  worn: 'Worn',
  damaged: 'Damaged',
};

export const ITEM_ERROR_TEXT: Record<ItemTextError, string> = {
  empty_name: 'Type a name',
  name_too_long: `Keep the name to ${MAX_NAME_LENGTH} characters or fewer`,
  invalid_quantity: `Pick a number from ${MIN_QUANTITY} to ${MAX_QUANTITY}`,
};

// A vowel, or an initialism whose first letter is spoken with one, such as "LED".
const VOWEL_SOUND = /^([aeiou]|[AEFHILMNORSX][A-Z])/;

/** An id that this version of the app does not know is shown as words. */
export function getMaterialName(materialId: string): string {
  return findMaterial(materialId)?.name ?? materialId.replaceAll('-', ' ');
}

/** Returns, for example, "a balloon", "4 rubber bands" or "some string". */
export function formatMaterialAmount(materialId: string, quantity: number): string {
  const material = findMaterial(materialId);
  const name = getMaterialName(materialId);
  if (material?.isBulk) return `some ${name}`;
  if (quantity > 1) return `${quantity} ${material?.pluralName ?? name}`;
  return `${VOWEL_SOUND.test(name) ? 'an' : 'a'} ${name}`;
}

/** Returns null when `name` is valid. */
export function getNameErrorText(name: string): string | null {
  if (nameSchema.safeParse(name).success) return null;
  return name.trim() === '' ? ITEM_ERROR_TEXT.empty_name : ITEM_ERROR_TEXT.name_too_long;
}

export function getToolName(toolId: string): string {
  const knownToolId = toolIdSchema.safeParse(toolId);
  return knownToolId.success ? getTool(knownToolId.data).name : getMaterialName(toolId);
}
