import { z } from 'zod';

export const hazardTagSchema = z.enum([
  'sharp',
  'heat',
  'glue_gun',
  'battery',
  'spring',
  'small_part',
  'magnet',
  'balloon',
  'cord',
  'projectile',
  'sunlight',
  'water',
]);
export type HazardTag = z.infer<typeof hazardTagSchema>;

const CAUTION_ONLY_TAGS: ReadonlySet<HazardTag> = new Set([
  'cord',
  'projectile',
  'sunlight',
  'water',
]);

/** Returns true when a step with `hazardTags` needs an adult hold as well as a caution. */
export function requiresAdult(hazardTags: readonly HazardTag[]): boolean {
  return hazardTags.some((hazardTag) => !CAUTION_ONLY_TAGS.has(hazardTag));
}
