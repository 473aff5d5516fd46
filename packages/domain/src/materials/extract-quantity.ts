import { LENGTH_UNITS, OTHER_UNITS, SIZE_NUMBER_WORDS } from './name-words';
import { COUNT_PATTERN, NUMERAL_PATTERN, parseCount } from './parse-count';
import { resolveMaterial } from './resolve-material';

export interface ExtractedQuantity {
  /** The text without the quantity. */
  name: string;
  /** Null when the text has none. It can be fractional, out of range or NaN. */
  quantity: number | null;
}

function createUnitPattern(units: string[]): string {
  return `[ -]?(?:${units.join('|')})(?:e?s)?(?![\\p{L}&])`;
}

const COUNT = `(${COUNT_PATTERN})`;
const TIMES = '[x×✕✖*]';
const PIECES = '(?:pcs?|pieces|count|ct|pack|pk)\\b\\.?';
const APPROXIMATION = '(?:(?:about|around|approx\\.?|roughly) |~ ?)?';
const END = '[.,;!+]?$';
const OUTER_SEPARATORS = /^[ ,:–—-]+|[ ,:–—-]+$/g;

/** Numbers that describe an item and do not count it: "2x4", "2 liter", '12"', "CR 2032". */
const SIZE = new RegExp(
  [
    `\\b${NUMERAL_PATTERN}( ?)${TIMES}\\1${NUMERAL_PATTERN}(?:\\1${TIMES}\\1${NUMERAL_PATTERN})?(?![\\d.]|${createUnitPattern(OTHER_UNITS)})`,
    `\\b(?:${NUMERAL_PATTERN}|${SIZE_NUMBER_WORDS.join('|')})(?:${createUnitPattern([...LENGTH_UNITS, ...OTHER_UNITS])}|["”″]|[ -]piece\\b(?! of))`,
    '(?:\\b(?:cr|lr|sr|ag|size|number|no\\.?)[ -]?|#)\\d+',
    '\\b(?:2016|2025|2032|14500|18650)\\b(?= (?:batter|cell|coin|button))',
    '\\b(?:batter(?:y|ies)|cells?) (?:2016|2025|2032|14500|18650)\\b',
  ].join('|'),
  'giu',
);

const TRAILING_QUANTITIES = [
  `(?:(?:^| )x|[×✕✖*]) ?${COUNT}`,
  `[([] ?(?:${TIMES}|qty:?)? ?${APPROXIMATION}${COUNT} ?(?:${TIMES}|${PIECES})? ?[)\\]]`,
  ` (?:qty|quantity)[.:]? ?${COUNT}`,
  `(?:[:=] ?|, |(?<=\\D),| [-–—] )${APPROXIMATION}${COUNT}(?: ?${PIECES})?`,
  ` ${COUNT} ?(?:${TIMES}|${PIECES})`,
].map((pattern) => new RegExp(pattern + END, 'iu'));
const BARE_TRAILING_QUANTITY = new RegExp(` ${COUNT}${END}`, 'iu');

const LEADING_QUANTITY = new RegExp(
  `^[([]?${APPROXIMATION}(?:${TIMES} ?)?${COUNT}(?: ?x(?!\\p{L})| ?[×✕✖*)\\]:+]|, |(?:[ -]?${PIECES})?(?: of)?(?= |$))`,
  'iu',
);
const ATTACHED_LEADING_QUANTITY = /^(\d+)x?(?=\p{L}{2})/iu;

const PACK_SIZE = new RegExp(
  `^(?:an? )?(?:pack|packet|box|bag|set|bundle)(?:e?s)? of ${COUNT}(?= )`,
  'iu',
);
const PAIR = /^(?:a )?pairs? of /i;
const SINGLE_ITEM_PAIR =
  /\b(scissors|tweezers|pliers|tongs|(sun)?glasses|goggles|binoculars|(head|ear)phones|jeans|pants|trousers|shorts|tights)\b/i;

/** Removes the first match of `pattern` that is not part of a size. Group 1 is the count. */
function extractMatch(text: string, pattern: RegExp): ExtractedQuantity | null {
  const match = pattern.exec(text.replace(SIZE, (size) => '_'.repeat(size.length)));
  if (!match?.[1]) return null;
  const name = text.slice(0, match.index) + text.slice(match.index + match[0].length);
  return { name: name.replace(OUTER_SEPARATORS, ''), quantity: parseCount(match[1]) };
}

/** For a form that is a count only beside a material: "straws 13" has one, "Apollo 13" has not. */
function extractMatchBesideMaterial(text: string, pattern: RegExp): ExtractedQuantity | null {
  const extracted = extractMatch(text, pattern);
  return extracted && resolveMaterial(extracted.name) ? extracted : null;
}

/** Extracts the size of one group from "pair of chopsticks" or "packs of 10 straws". */
function extractGroupSize(text: string): ExtractedQuantity | null {
  if (!PAIR.test(text)) return extractMatch(text, PACK_SIZE);
  const name = text.replace(PAIR, '');
  return { name, quantity: SINGLE_ITEM_PAIR.test(resolveMaterial(name)?.name ?? name) ? 1 : 2 };
}

export function extractTrailingQuantity(text: string): ExtractedQuantity {
  for (const pattern of TRAILING_QUANTITIES) {
    const extracted = extractMatch(text, pattern);
    if (extracted) return extracted;
  }
  return extractMatchBesideMaterial(text, BARE_TRAILING_QUANTITY) ?? { name: text, quantity: null };
}

export function extractLeadingQuantity(text: string): ExtractedQuantity {
  const count = extractMatch(text, LEADING_QUANTITY) ??
    extractMatchBesideMaterial(text, ATTACHED_LEADING_QUANTITY) ?? { name: text, quantity: null };
  const group = extractGroupSize(count.name);
  if (!group) return count;
  return { name: group.name, quantity: (count.quantity ?? 1) * (group.quantity ?? 1) };
}
