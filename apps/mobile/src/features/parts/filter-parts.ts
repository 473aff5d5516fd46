import { normalizeText, searchParts, type Category, type Part } from '@kids-stem/domain';

export interface PartFilter {
  query: string;
  category: Category | null;
}

// An edit replaces only its own Part object, so the other parts keep their keys.
const sortKeysByPart = new WeakMap<Part, string>();

function getSortKey(part: Part): string {
  const sortKey = sortKeysByPart.get(part) ?? `${normalizeText(part.name)}\0${part.id}`;
  sortKeysByPart.set(part, sortKey);
  return sortKey;
}

/** Sorts by name, ignoring case and accents. */
export function sortParts(parts: readonly Part[]): Part[] {
  return parts
    .map((part) => ({ part, sortKey: getSortKey(part) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ part }) => part);
}

export function filterParts(parts: readonly Part[], { query, category }: PartFilter): Part[] {
  return searchParts(parts, query).filter(
    (part) => category === null || part.category === category,
  );
}
