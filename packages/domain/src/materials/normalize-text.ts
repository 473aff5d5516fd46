const ACCENTS = /[\u0300-\u036F]/g;
const APOSTROPHES_AND_FORMAT_CHARACTERS = /['‘’ʼ`\p{Cf}]/gu;
const SEPARATORS = /[\s\p{P}]+/gu;
// The first alternative separates the multiplication sign of "2xAA".
const WORD = /x(?=aaa?\b)|\p{L}+|\d+/gu;

/** Folds case, accents, character width, punctuation and whitespace for comparison. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(APOSTROPHES_AND_FORMAT_CHARACTERS, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Returns the normalized runs of letters and of digits: "500ml" gives "500" and "ml". */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(WORD) ?? [];
}
