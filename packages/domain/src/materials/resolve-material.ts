import type { Material } from './material';
import { getMaterial, materials } from './materials';
import { memoizeByText } from '../memoize';
import { CLAUSE_WORDS, CONTAINER_WORDS, NEUTRAL_WORDS, SUBSTANCES_BY_WORD } from './name-words';
import { splitWords } from './normalize-text';
import { createWordCorrector } from './spelling';

/** Above the largest Parts Box that a match request accepts. */
export const NAME_CACHE_SIZE = 20_000;
const MAX_PHRASE_WORD_COUNT = 4;

/** Banned materials that a product code or a combination of words in any order identifies. */
const BAN_RULES: { materialId: string; patterns: RegExp[] }[] = [
  { materialId: 'button-cell', patterns: [/\b((cr|br|dl) \d{4}|[ls]r [1-9]\d{1,3}|ag \d{1,2})\b/] },
  {
    materialId: 'button-cell',
    patterns: [/\b(battery|cell)\b/, /\b(button|coin|watch|round|tiny|20(16|25|32))\b/],
  },
  { materialId: 'battery-9v', patterns: [/\b(battery|cell)\b/, /\b(9|nine) (v|volt)\b/] },
  { materialId: 'lithium-battery', patterns: [/\b(li ion|18650|14500|cr 123|3 7 (v|volt))\b/] },
  {
    materialId: 'small-magnet',
    patterns: [
      /\bmagnet(ic)?\b/,
      /\b(small|tiny|mini|little|loose|strong|ball|bead|mm|n \d\d|[12] cm)\b/,
    ],
  },
];

/** Banned names that count only as the last word: "match game" and "9 V motor" are unknown. */
const AMBIGUOUS_BANNED_KEYS = new Set(['match', 'lighter', '9v', '9volt', 'ninevolt']);

interface NameIndex {
  /** A key is a name's words without spaces, so that "rubberband" equals "rubber band". */
  materialsByKey: Map<string, Material>;
  correctWord: (word: string) => string;
}

/** An occurrence of a material's name at `words.slice(start, end)`. */
interface Mention {
  material: Material;
  key: string;
  start: number;
  end: number;
}

function buildNameIndex(): NameIndex {
  const names = materials.flatMap((material) =>
    [material.name, ...material.synonyms].map((name) => ({ material, words: splitWords(name) })),
  );
  const materialsByKey = new Map(names.map(({ material, words }) => [words.join(''), material]));
  const correctWord = createWordCorrector([
    ...names.flatMap(({ words }) => words),
    ...materialsByKey.keys(),
    ...NEUTRAL_WORDS,
    ...CONTAINER_WORDS,
    ...CLAUSE_WORDS,
    ...SUBSTANCES_BY_WORD.keys(),
  ]);
  return { materialsByKey, correctWord: memoizeByText(correctWord, NAME_CACHE_SIZE) };
}

// Built on first use to keep it out of the app's startup.
let nameIndex: NameIndex | undefined;

/** Returns the longest mentions first, and the rightmost first among equals. */
function findMentions(words: string[], { materialsByKey }: NameIndex): Mention[] {
  const mentions: Mention[] = [];
  for (let start = words.length - 1; start >= 0; start -= 1) {
    const lastEnd = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    let key = '';
    for (let end = start + 1; end <= lastEnd; end += 1) {
      key += words[end - 1];
      const material = materialsByKey.get(key);
      if (material) mentions.push({ material, key, start, end });
    }
  }
  return mentions.sort((first, second) => second.end - second.start - (first.end - first.start));
}

function findBannedMaterial(words: string[], bannedMentions: Mention[]): Material | undefined {
  const text = words.join(' ');
  const rule = BAN_RULES.find(({ patterns }) => patterns.every((pattern) => pattern.test(text)));
  if (rule) return getMaterial(rule.materialId);
  return bannedMentions.find(
    ({ key, end }) => end === words.length || !AMBIGUOUS_BANNED_KEYS.has(key),
  )?.material;
}

/** Returns true when `word` can describe `material` without making it a different item. */
function isModifier(word: string, material: Material): boolean {
  if (NEUTRAL_WORDS.has(word) || /^\d/.test(word)) return true;
  const substance = SUBSTANCES_BY_WORD.get(word);
  return (
    substance !== undefined &&
    material.id
      .split('-')
      .every((idWord) => (SUBSTANCES_BY_WORD.get(idWord) ?? substance) === substance)
  );
}

/** Returns the range of `words` without a leading "bag of" or a trailing "from the kitchen". */
function findSubjectRange(words: string[]): { start: number; end: number } {
  const clauseIndex = words.findIndex((word) => CLAUSE_WORDS.has(word));
  const end = clauseIndex > 0 ? clauseIndex : words.length;
  const ofIndex = words.slice(0, end).lastIndexOf('of');
  return { start: CONTAINER_WORDS.has(words[ofIndex - 1] ?? '') ? ofIndex + 1 : 0, end };
}

function findSubjectMaterial(words: string[], mentions: Mention[]): Material | undefined {
  const subject = findSubjectRange(words);
  return mentions.find(
    ({ material, start, end }) =>
      start >= subject.start &&
      end <= subject.end &&
      [...words.slice(subject.start, start), ...words.slice(end, subject.end)].every((word) =>
        isModifier(word, material),
      ),
  )?.material;
}

/**
 * Returns the material that `name` means, or null. A banned material counts wherever it is
 * mentioned. Any other material counts only when every remaining word is a known modifier, so
 * "red balloon" resolves and "balloon pump" does not.
 */
export const resolveMaterial = memoizeByText((name): Material | null => {
  nameIndex ??= buildNameIndex();
  const typedWords = splitWords(name);
  const exactMaterial = nameIndex.materialsByKey.get(typedWords.join(''));
  if (exactMaterial) return exactMaterial;

  const words = typedWords.map(nameIndex.correctWord);
  const mentions = findMentions(words, nameIndex);
  const bannedMentions = mentions.filter(({ material }) => material.banWarning !== null);
  const bannedMaterial = findBannedMaterial(words, bannedMentions);
  if (bannedMaterial || bannedMentions.length > 0) return bannedMaterial ?? null;
  return findSubjectMaterial(words, mentions) ?? null;
}, NAME_CACHE_SIZE);
