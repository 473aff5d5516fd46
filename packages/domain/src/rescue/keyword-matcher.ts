import { splitWords } from '../materials/normalize-text';
import { createWordCorrector } from '../materials/spelling';

const MAX_KEYWORD_WORD_COUNT = 3;

/** Splits a comma-separated list of singular keywords. */
export function parseKeywords(text: string): string[] {
  return text.split(',').map((keyword) => keyword.trim());
}

/**
 * Returns the entries of `keywords` that occur in `text` as whole words. Case, plurals, small
 * typos and spacing are ignored, so "Hover-boards" contains "hoverboard".
 */
export function findKeywords(text: string, keywords: readonly string[]): Set<string> {
  const keywordsByKey = new Map(keywords.map((keyword) => [keyword.replace(/ /g, ''), keyword]));
  const correctWord = createWordCorrector([
    ...keywords.flatMap((keyword) => keyword.split(' ')),
    ...keywordsByKey.keys(),
  ]);
  const words = splitWords(text).map(correctWord);

  const foundKeywords = new Set<string>();
  for (let start = 0; start < words.length; start += 1) {
    for (let wordCount = 1; wordCount <= MAX_KEYWORD_WORD_COUNT; wordCount += 1) {
      const keyword = keywordsByKey.get(words.slice(start, start + wordCount).join(''));
      if (keyword) foundKeywords.add(keyword);
    }
  }
  return foundKeywords;
}
