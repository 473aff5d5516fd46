import type { CatalogProject } from '../catalog/catalog-project';
import type { Allergen, Material } from '../materials/material';
import { getMaterial } from '../materials/materials';
import { hazardTagSchema, type HazardTag } from './hazard-tags';

const HAZARD_NOTES: Record<HazardTag, string> = {
  sharp:
    'An adult cuts, or watches closely, and makes any holes. Cover or remove sharp points and edges.',
  heat: 'An adult handles anything hot.',
  glue_gun: 'An adult handles the glue gun. Tape works too.',
  battery:
    'An adult checks the wiring, puts the batteries in and takes them out afterward. Stop if anything feels warm.',
  spring: 'Let springs run down first, protect your eyes and keep gearboxes closed.',
  small_part:
    'Small parts can choke. Keep them away from children under 3 and count them back afterward.',
  magnet: 'Use only a large magnet sealed in a case, and never put it near your mouth.',
  balloon:
    'Children under 8 can choke on flat or burst balloons. An adult blows them up and clears up any pieces at once.',
  cord: 'Never put string around a neck or at neck height. Take it down afterward.',
  projectile: 'Launch only soft, blunt things, and never at people or pets.',
  sunlight: 'Never look at the sun, not even through something you have built.',
  water: 'Stay with children near water and empty it out afterward.',
};

const ALLERGEN_NOTES: Record<Allergen, string> = {
  latex: 'may contain latex',
  food_traces: 'may carry traces of food, such as egg or milk',
};

const CONTAINER_IDS = new Set([
  'drink-carton',
  'egg-carton',
  'glass-jar',
  'metal-can',
  'plastic-bottle',
  'plastic-tub',
]);
const CONTAINER_NOTE = 'Use only clean containers that never held medicine, chemicals or raw meat.';

/** Returns the standard caution for `hazardTag`. */
export function getHazardNote(hazardTag: HazardTag): string {
  return HAZARD_NOTES[hazardTag];
}

function listAllergenNotes(materials: Material[]): string[] {
  return Object.entries(ALLERGEN_NOTES).flatMap(([allergen, note]) => {
    const names = materials
      .filter((material) => material.allergen === allergen)
      .map((material) => material.pluralName);
    return names.length > 0 ? [`Allergy note: ${[...new Set(names)].join(' and ')} ${note}.`] : [];
  });
}

/** Returns the notes for `hazardTags`, the project's own notes, then the material notes. */
export function listSafetyNotes(
  { requirements, safetyNotes }: CatalogProject,
  hazardTags: readonly HazardTag[],
): string[] {
  const materials = requirements
    .flatMap((requirement) => [requirement, ...requirement.substitutes])
    .map(({ materialId }) => getMaterial(materialId));
  return [
    ...hazardTagSchema.options.filter((tag) => hazardTags.includes(tag)).map(getHazardNote),
    ...safetyNotes,
    ...listAllergenNotes(materials),
    ...(materials.some(({ id }) => CONTAINER_IDS.has(id)) ? [CONTAINER_NOTE] : []),
  ];
}
