import { memoizeByIdentity, memoizeByText } from '../memoize';
import type { Material } from './material';
import { normalizeText } from './normalize-text';
import { parseItemText } from './parse-item-text';
import { resolveMaterial } from './resolve-material';
import { normalizeName, searchMaterials } from './search-materials';

const QUERY_CACHE_SIZE = 100;

interface NamedPart {
  name: string;
}

/** Maps each distinct word and material to the indexes of the parts that have it. */
interface PartIndex {
  partIndexesByWord: Map<string, number[]>;
  partIndexesByMaterial: Map<Material | null, number[]>;
}

function appendValue<Key>(valuesByKey: Map<Key, number[]>, key: Key, value: number): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

const indexParts = memoizeByIdentity((parts: readonly NamedPart[]): PartIndex => {
  const index: PartIndex = { partIndexesByWord: new Map(), partIndexesByMaterial: new Map() };
  parts.forEach(({ name }, partIndex) => {
    for (const word of normalizeName(name).split(' ')) {
      appendValue(index.partIndexesByWord, word, partIndex);
    }
    appendValue(index.partIndexesByMaterial, resolveMaterial(name), partIndex);
  });
  return index;
});

const parseQuery = memoizeByText(
  (query) => ({
    words: normalizeText(query).split(' '),
    // A query without letters, such as "4", would otherwise select every material.
    materials: parseItemText(query).ok ? searchMaterials(query) : [],
  }),
  QUERY_CACHE_SIZE,
);

/**
 * Returns, in their order, the parts whose name contains every word of `query`, ignoring case and
 * accents, or whose material `query` names. `parts` is indexed at its first search.
 */
export function searchParts<Part extends NamedPart>(parts: readonly Part[], query: string): Part[] {
  if (query.trim() === '') return [...parts];
  const { partIndexesByWord, partIndexesByMaterial } = indexParts(parts);
  const { words, materials } = parseQuery(query);

  // For each part, how many of the leading query words its name contains.
  const wordCounts = new Uint32Array(parts.length);
  words.forEach((queryWord, wordIndex) => {
    partIndexesByWord.forEach((partIndexes, word) => {
      if (!word.includes(queryWord)) return;
      for (const partIndex of partIndexes) {
        if (wordCounts[partIndex] === wordIndex) wordCounts[partIndex] = wordIndex + 1;
      }
    });
  });
  for (const material of materials) {
    for (const partIndex of partIndexesByMaterial.get(material) ?? []) {
      wordCounts[partIndex] = words.length;
    }
  }
  return parts.filter((_part, partIndex) => wordCounts[partIndex] === words.length);
}
