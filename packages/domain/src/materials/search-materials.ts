import { memoizeByText } from '../memoize';
import { materialsByFrequency } from './common-materials';
import { extractQuantity } from './extract-quantity';
import type { Material } from './material';
import { findMaterial } from './materials';
import { normalizeText } from './normalize-text';
import { parseItemText } from './parse-item-text';
import { NAME_CACHE_SIZE, resolveMaterial } from './resolve-material';

export const normalizeName = memoizeByText(normalizeText, NAME_CACHE_SIZE);

/** Returns true when each of `queryWords` starts a word of `name`, or they start `name` unspaced. */
function matchesPrefixes(name: string, queryWords: string[]): boolean {
  const nameWords = normalizeName(name).split(' ');
  return (
    nameWords.join('').startsWith(queryWords.join('')) ||
    queryWords.every((queryWord) => nameWords.some((nameWord) => nameWord.startsWith(queryWord)))
  );
}

/**
 * Returns the materials for the picture grid: the one that `query` resolves to, then matches by
 * name, then matches by synonym. A quantity in `query` is ignored. An empty query gives every
 * material that is not banned.
 */
export function searchMaterials(query: string): Material[] {
  const item = parseItemText(query);
  if (!item.ok && item.error === 'name_too_long') return [];
  if (!item.ok && item.error === 'empty_name') {
    return materialsByFrequency.filter(({ banWarning }) => banWarning === null);
  }

  const { name } = extractQuantity(query.trim());
  const queryWords = normalizeText(name).split(' ');
  const filterByNames = (getNames: (material: Material) => readonly string[]): Material[] =>
    materialsByFrequency.filter((material) =>
      getNames(material).some((materialName) => matchesPrefixes(materialName, queryWords)),
    );
  const resolvedMaterial = item.ok ? findMaterial(item.materialId) : resolveMaterial(name);
  return [
    ...new Set([
      ...(resolvedMaterial ? [resolvedMaterial] : []),
      ...filterByNames((material) => [material.name]),
      ...filterByNames((material) => [material.pluralName, ...material.synonyms]),
    ]),
  ];
}
