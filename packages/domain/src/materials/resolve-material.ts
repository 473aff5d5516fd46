import { memoizeByText } from '../memoize';
import type { Material } from './material';
import { getMaterial, materials } from './materials';
import { hasConflict, isModifier, MATERIAL_IDS_BY_SUBSTANCE_WORD } from './modifiers';
import { CLAUSE_WORDS, CONTAINER_WORDS, GENERIC_NOUNS, NEUTRAL_WORDS } from './name-words';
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
    patterns: [
      /\b(battery|cell)\b/,
      /\b(button|coin|watch|key|fob|card|calculator|round|20(16|25|32))\b/,
    ],
  },
  {
    materialId: 'button-cell',
    patterns: [
      /\b(small|tiny|little|mini|silver|3 v|3 volt) (battery|cell)\b(?! (holder|box|case))/,
    ],
  },
  { materialId: 'button-cell', patterns: [/\b3 (v|volt) (coin|button)\b/] },
  { materialId: 'mains-cable', patterns: [/\b(1[12]0|2[234]0) (v|volt)\b/] },
  {
    materialId: 'mains-cable',
    patterns: [/\b(wire|cable|motor) from .*(lamp|kettle|toaster|dryer|blender)\b/],
  },
  { materialId: 'battery-9v', patterns: [/\b(battery|cell)\b/, /\b(9|nine) (v|volt)\b/] },
  { materialId: 'lithium-battery', patterns: [/\b(li ion|18650|14500|cr 123|3 7 (v|volt))\b/] },
  {
    materialId: 'small-magnet',
    patterns: [
      /\bmagnet(ic)?\b/,
      /\b(small|tiny|mini|little|loose|strong|ball|bead|speaker|drive|mm|n \d\d|[12] cm)\b/,
    ],
  },
];

/** Banned names that count only as the last word: "match game" and "9 V motor" are unknown. */
const AMBIGUOUS_BANNED_KEYS = new Set(['match', 'lighter', '9v', '9volt', 'ninevolt']);

/** A description after the noun, as in "cups (plastic)", "box, cereal" or "cups made of paper". */
const TRAILING_DESCRIPTION = /^(.+?)(?:[(,]| - | made (?:of|from) )(.+)$/i;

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
    ...MATERIAL_IDS_BY_SUBSTANCE_WORD.keys(),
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
      // The last word of "tooth picks" is in no name, so `correctWord` leaves its plural.
      const material = materialsByKey.get(key) ?? materialsByKey.get(key.replace(/s$/, ''));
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

/** Returns the range of `words` without a leading "bag of" or a trailing "from the kitchen". */
function findSubjectRange(words: string[]): { start: number; end: number } {
  const clauseIndex = words.findIndex((word) => CLAUSE_WORDS.has(word));
  const end = clauseIndex > 0 ? clauseIndex : words.length;
  const ofIndex = words.slice(0, end).lastIndexOf('of');
  return { start: CONTAINER_WORDS.has(words[ofIndex - 1] ?? '') ? ofIndex + 1 : 0, end };
}

/** Returns the material that `noun` names after some of `clauseWords`: "lid from a milk bottle". */
function findCompoundMaterial(
  noun: string,
  clauseWords: string[],
  index: NameIndex,
): Material | undefined {
  for (let wordCount = clauseWords.length; wordCount > 0; wordCount -= 1) {
    const mention = findMentions([...clauseWords.slice(0, wordCount), noun], index).find(
      ({ start, end }) => start < wordCount && end > wordCount,
    );
    if (mention) return mention.material;
  }
  return undefined;
}

function findSubjectMaterial(
  words: string[],
  mentions: Mention[],
  index: NameIndex,
): Material | undefined {
  const subject = findSubjectRange(words);
  const mention = mentions.find(
    ({ material, start, end }) =>
      end > subject.start &&
      end <= subject.end &&
      // "Paper and cardboard" names two items.
      words[start - 1] !== 'and' &&
      words[end] !== 'and' &&
      [...words.slice(subject.start, start), ...words.slice(end, subject.end)].every((word) =>
        isModifier(word, material),
      ),
  );
  if (!mention || hasConflict(words.slice(0, subject.end), mention.material)) return undefined;

  const [clauseWord, ...clauseWords] = words.slice(subject.end);
  if (clauseWord !== 'for' && clauseWord !== 'from') return mention.material;
  return (
    findCompoundMaterial(mention.key, clauseWords, index) ??
    (GENERIC_NOUNS.has(mention.key) ? undefined : mention.material)
  );
}

function findNamedMaterial(name: string): Material | undefined {
  nameIndex ??= buildNameIndex();
  const typedWords = splitWords(name);
  const exactMaterial = nameIndex.materialsByKey.get(typedWords.join(''));
  if (exactMaterial) return exactMaterial;

  const words = typedWords.map(nameIndex.correctWord);
  const mentions = findMentions(words, nameIndex);
  const bannedMentions = mentions.filter(({ material }) => material.banWarning !== null);
  const bannedMaterial = findBannedMaterial(words, bannedMentions);
  if (bannedMaterial || bannedMentions.length > 0) return bannedMaterial;
  return findSubjectMaterial(words, mentions, nameIndex);
}

/**
 * Returns the material that `name` means, or null. A banned material counts wherever it is
 * mentioned. Any other material counts only when every remaining word is a known modifier, so
 * "red balloon" resolves and "balloon pump" does not.
 */
export const resolveMaterial = memoizeByText((name): Material | null => {
  const material = findNamedMaterial(name);
  if (material || !TRAILING_DESCRIPTION.test(name)) return material ?? null;
  return findNamedMaterial(name.replace(TRAILING_DESCRIPTION, '$2 $1')) ?? null;
}, NAME_CACHE_SIZE);
