import { normalizeText, resolveMaterial, type Part } from '@kids-stem/domain';

/** Returns the same key for names of the same item, such as "Elastic bands" and "rubber band". */
export function computeItemKey(name: string): string {
  return resolveMaterial(name)?.id ?? `name:${normalizeText(name)}`;
}

/** Returns the part that new units of `name` belong to. They never join a damaged part. */
export function findMergeTarget(parts: readonly Part[], name: string): Part | null {
  const itemKey = computeItemKey(name);
  return (
    parts.find((part) => part.condition !== 'damaged' && computeItemKey(part.name) === itemKey) ??
    null
  );
}
