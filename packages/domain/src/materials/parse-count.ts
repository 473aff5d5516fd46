const UNIT_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const ADDENDS = new Map([
  ...UNIT_WORDS.split(' ').map((word, index) => [word, index] as const),
  ...TENS_WORDS.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
  ['couple', 2],
  ['half', 0.5],
]);

const MULTIPLIERS = new Map([
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1000],
  ['million', 1_000_000],
]);

const THOUSANDS_SEPARATOR = /[.,](?=\d{3}\b)/g;
const MULTIPLIER = `(?:${[...MULTIPLIERS.keys()].join('|')})\\b`;
const ADDEND = `(?:${[...ADDENDS.keys()].filter((word) => word !== 'half').join('|')})\\b`;
const NUMBER_WORD = `(?:${ADDEND}|${MULTIPLIER})`;

/** Regular expression source for an unsigned numeral, decimals and fractions included. */
export const NUMERAL_PATTERN = '(?:\\d*[¼½¾]|\\d+(?:[.,/]\\d+)*)';

/** Regular expression source for a number in digits or in words. */
export const COUNT_PATTERN = `(?:${[
  '\\d+(?:[-–]| to | or )\\d+',
  `[-−–]?${NUMERAL_PATTERN}(?: ${MULTIPLIER})?`,
  '(?:a )?half[ -](?:a )?dozen\\b',
  `(?:a )?${NUMBER_WORD}(?:(?: and |[ -])${NUMBER_WORD})*`,
].join('|')})`;

/** Evaluates a match of `COUNT_PATTERN`. Returns NaN for a negative number, range or fraction. */
export function parseCount(text: string): number {
  if (/-\d/.test(text)) return NaN;
  return text
    .toLowerCase()
    .replace(THOUSANDS_SEPARATOR, '')
    .split(/[ -]/)
    .filter((word) => word !== 'a' && word !== 'and')
    .reduce((total, word, index) => {
      const multiplier = MULTIPLIERS.get(word);
      if (multiplier) return (index === 0 ? 1 : total) * multiplier;
      return total + (ADDENDS.get(word) ?? Number(word));
    }, 0);
}
