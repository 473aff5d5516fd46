const VOWEL = /[aeiouy]/;
const SIMILAR_CONSONANTS = new Set(['ck', 'kc', 'cs', 'sc', 'sz', 'zs']);

/** The shortest vocabulary word that accepts each edit. Short words have too many real neighbors. */
const MIN_WORD_LENGTH = { transposition: 4, repetition: 4, omission: 5, phoneticEdit: 6 };

/** Correctly spelled words that are one accepted edit away from a vocabulary word. */
const PROTECTED_WORDS = new Set(
  `blot boated brunt bugling cartoon coded cored done gavel hangar kindly maker math meted moor
  sewer soar soon sparing sphere spongy sprig sting teeter tether tread troll wading`.split(/\s+/),
);

/** Returns true when `typed` differs from `word` by one edit that the length of `word` accepts. */
function isMisspelling(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false;
  let start = 0;
  while (start < typed.length && typed[start] === word[start]) start += 1;
  let typedEnd = typed.length;
  let wordEnd = word.length;
  while (typedEnd > start && wordEnd > start && typed[typedEnd - 1] === word[wordEnd - 1]) {
    typedEnd -= 1;
    wordEnd -= 1;
  }
  if (typedEnd - start > 2 || wordEnd - start > 2) return false;

  const inserted = typed.slice(start, typedEnd);
  const removed = word.slice(start, wordEnd);
  if (inserted.length === 2 || removed.length === 2) {
    const isTransposition = inserted === [...removed].reverse().join('');
    return isTransposition && word.length >= MIN_WORD_LENGTH.transposition;
  }
  // Without its last letter, a word is often another word: "table" is not "tablet".
  if (inserted === '') return wordEnd < word.length && word.length >= MIN_WORD_LENGTH.omission;
  if (removed === '' && inserted === typed[start - 1]) {
    return word.length >= MIN_WORD_LENGTH.repetition;
  }
  // The first vowel is stressed and rarely misspelled: "battle" is not "bottle".
  const isVowelEdit =
    VOWEL.test(inserted) &&
    VOWEL.test(word.slice(0, start)) &&
    (removed === '' ? wordEnd < word.length : VOWEL.test(removed));
  const isPhoneticEdit = isVowelEdit || SIMILAR_CONSONANTS.has(inserted + removed);
  return isPhoneticEdit && word.length >= MIN_WORD_LENGTH.phoneticEdit;
}

/** Returns `word` and each singular form that it can have. */
function listSingularForms(word: string): string[] {
  if (word.endsWith('men')) return [word, `${word.slice(0, -3)}man`];
  if (!word.endsWith('s')) return [word];
  const forms = [word, word.slice(0, -1)];
  if (/(s|x|ch|sh)es$/.test(word)) forms.push(word.slice(0, -2));
  if (word.endsWith('ies')) forms.push(`${word.slice(0, -3)}y`);
  return forms;
}

/**
 * Returns a function that maps a plural or misspelled word to its entry in `vocabulary`, and any
 * other word to itself. The first letter is never corrected.
 */
export function createWordCorrector(vocabulary: Iterable<string>): (word: string) => string {
  const knownWords = new Set(vocabulary);
  const wordsByInitial = new Map<string, string[]>();
  for (const word of knownWords) {
    const words = wordsByInitial.get(word.charAt(0)) ?? [];
    words.push(word);
    wordsByInitial.set(word.charAt(0), words);
  }

  return (word) => {
    if (knownWords.has(word) || /^\d/.test(word)) return word;
    const forms = listSingularForms(word);
    const exactForm = forms.find((form) => knownWords.has(form) || PROTECTED_WORDS.has(form));
    if (exactForm) return exactForm;
    const candidates = wordsByInitial.get(word.charAt(0)) ?? [];
    return (
      candidates.find((candidate) => forms.some((form) => isMisspelling(form, candidate))) ?? word
    );
  };
}
