import { CLAUSE_WORDS, LENGTH_UNITS, OTHER_UNITS, SIZE_NUMBER_WORDS } from './name-words';
import { COUNT_PATTERN, NUMERAL_PATTERN, parseCount } from './parse-count';
import { resolveMaterial } from './resolve-material';

interface ExtractedQuantity {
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
const APPROXIMATION =
  '(?:(?:about|around|approx\\.?|roughly|maybe|nearly|almost|over|at least|just|only) |~ ?)?';
const INTRODUCTION = "(?:(?:i|we)(?: have|['’]?ve got| have got| got) )?";
const END = '(?:-?ish| or so)?[.,;!?+]?$';
/** The number in "box with 4 flaps" does not count boxes. */
const OUTSIDE_CLAUSE = `(?<! (?:${[...CLAUSE_WORDS].join('|')})\\b.*)`;
const OUTER_SEPARATORS = /^[ ,:–—-]+|[ ,:–—-]+$/g;

/** Numbers that describe an item and do not count it: "2x4", "2 liter", '12"', "CR 2032". */
const SIZE = new RegExp(
  [
    `\\b${NUMERAL_PATTERN}( ?)${TIMES}\\1${NUMERAL_PATTERN}(?:\\1${TIMES}\\1${NUMERAL_PATTERN})?(?![\\d.]|${createUnitPattern(OTHER_UNITS)})`,
    `\\b(?:${NUMERAL_PATTERN}|${SIZE_NUMBER_WORDS.join('|')})(?:${createUnitPattern([...LENGTH_UNITS, ...OTHER_UNITS])}|["”″]|[ -]piece\\b(?! of))`,
    '(?:\\b(?:cr|lr|sr|ag|size|number|no\\.?)[ -]?|#)\\d+',
    `\\b${NUMERAL_PATTERN} by ${NUMERAL_PATTERN}`,
    // The capacity of one container: "12 egg carton", "2xAA holder".
    '\\b(?:6|10|12|18|24|30|(?:half )?dozen)(?: count| ct)?(?=[ -]egg (?:carton|box|tray)\\b)',
    `\\b\\d(?= ?${TIMES}? ?aaa? (?:battery )?(?:holder|box|case)\\b)`,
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
  `^${INTRODUCTION}[([]?${APPROXIMATION}(?:${TIMES} ?)?${COUNT}(?:-?ish\\b| or so\\b| ?x(?!\\p{L})| ?[×✕✖*)\\]:+]|, |(?:[ -]?${PIECES})?(?: of)?(?= |$))`,
  'iu',
);
const ATTACHED_LEADING_QUANTITY = /^(\d+)x?(?=\p{L}{2})/iu;
const INNER_QUANTITY = new RegExp(
  `${OUTSIDE_CLAUSE}(?<=[ (])(?:${TIMES} ?)?(${NUMERAL_PATTERN})(?=[ ,)])`,
  'iu',
);
const ADDED_QUANTITY = new RegExp(`${OUTSIDE_CLAUSE}(?<= and) ${COUNT}(?= )`, 'iu');

const PACK_SIZE = new RegExp(
  `^(?:an? )?(?:pack|packet|box|bag|set|bundle)(?:e?s)? of ${COUNT}(?= )`,
  'iu',
);
const PAIR = /^(?:a )?pairs? (?:of )?/i;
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

function extractTrailingQuantity(text: string): ExtractedQuantity {
  for (const pattern of TRAILING_QUANTITIES) {
    const extracted = extractMatch(text, pattern);
    if (extracted) return extracted;
  }
  return extractMatchBesideMaterial(text, BARE_TRAILING_QUANTITY) ?? { name: text, quantity: null };
}

function extractLeadingQuantity(text: string): ExtractedQuantity {
  const count = extractMatch(text, LEADING_QUANTITY) ??
    extractMatchBesideMaterial(text, ATTACHED_LEADING_QUANTITY) ?? { name: text, quantity: null };
  const group = extractGroupSize(count.name);
  if (!group) return count;
  return { name: group.name, quantity: (count.quantity ?? 1) * (group.quantity ?? 1) };
}

/** Returns a `quantity` of NaN when `text` has two counts that differ. */
export function extractQuantity(text: string): ExtractedQuantity {
  const trailing = extractTrailingQuantity(text);
  const leading = extractLeadingQuantity(trailing.name);
  if (trailing.quantity !== null) {
    const hasConflict = leading.quantity !== null && leading.quantity !== trailing.quantity;
    return { name: leading.name, quantity: hasConflict ? NaN : trailing.quantity };
  }
  // A description can follow the count: "straws x20 (paper)".
  if (leading.quantity === null) return extractMatchBesideMaterial(text, INNER_QUANTITY) ?? leading;

  // "3 red and 2 blue balloons" are 5 balloons.
  const added = extractMatchBesideMaterial(leading.name, ADDED_QUANTITY);
  return added ? { ...added, quantity: leading.quantity + (added.quantity ?? 0) } : leading;
}
