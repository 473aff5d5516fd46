import { splitWords } from '../materials/normalize-text';
import { createWordCorrector } from '../materials/spelling';
import { memoizeByIdentity } from '../memoize';

const MAX_KEYWORD_WORD_COUNT = 4;

export interface KeywordRule {
  /** The rule matches a text that has a keyword of every group. */
  keywordGroups: string[][];
  /** The rule does not match a text that has one of these. */
  excludedKeywords?: string[];
}

/** Splits a comma-separated list of singular keywords. */
export function parseKeywords(text: string): string[] {
  return text.split(',').map((keyword) => keyword.trim());
}

const indexKeywords = memoizeByIdentity((rules: readonly KeywordRule[]) => {
  const keywords = rules.flatMap(({ keywordGroups, excludedKeywords = [] }) => [
    ...keywordGroups.flat(),
    ...excludedKeywords,
  ]);
  const keywordsByKey = new Map(keywords.map((keyword) => [keyword.replace(/ /g, ''), keyword]));
  const correctWord = createWordCorrector([
    ...keywords.flatMap((keyword) => keyword.split(' ')),
    ...keywordsByKey.keys(),
  ]);
  return { keywordsByKey, correctWord };
});

/** Returns the longest keyword that starts at each word, so "doll house" does not yield "doll". */
function findKeywords(text: string, rules: readonly KeywordRule[]): string[] {
  const { keywordsByKey, correctWord } = indexKeywords(rules);
  const words = splitWords(text).map(correctWord);
  return words.flatMap((_word, start) => {
    for (let wordCount = MAX_KEYWORD_WORD_COUNT; wordCount > 0; wordCount -= 1) {
      const keyword = keywordsByKey.get(words.slice(start, start + wordCount).join(''));
      if (keyword) return keyword;
    }
    return [];
  });
}

/**
 * Returns the rules that match `text`. Keywords match whole words. Case, plurals, small typos and
 * spacing are ignored, so "Hover-boards" contains "hoverboard".
 */
export function findMatchingRules<Rule extends KeywordRule>(
  text: string,
  rules: readonly Rule[],
): Rule[] {
  const foundKeywords = findKeywords(text, rules);
  const hasKeyword = (keywords: string[]): boolean =>
    foundKeywords.some((keyword) => keywords.includes(keyword));
  return rules.filter(
    ({ keywordGroups, excludedKeywords = [] }) =>
      keywordGroups.every(hasKeyword) && !hasKeyword(excludedKeywords),
  );
}
