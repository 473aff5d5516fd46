import type { Category } from '../entities/fields';
import type { HazardTag } from '../safety/hazard-tags';

export type Allergen = 'latex' | 'food_traces';

/** A canonical kind of item. A Part is a user's stock of one. */
export interface Material {
  id: string;
  /** Lower case apart from acronyms, for example "rubber band" or "AA battery". */
  name: string;
  /** Follows a count above 1, for example "rubber bands" or "sheets of paper". */
  pluralName: string;
  category: Category;
  synonyms: readonly string[];
  hazardTags: readonly HazardTag[];
  allergen: Allergen | null;
  /** Any quantity of a bulk material fills every requirement for it. */
  isBulk: boolean;
  /** A button cell can be mistaken for a round metal item. */
  isRoundMetal: boolean;
  /** Non-null for a material that no project may use. */
  banWarning: string | null;
}

type MaterialDefinition = Pick<Material, 'id' | 'name'> & Partial<Omit<Material, 'category'>>;

export function defineMaterials(category: Category, definitions: MaterialDefinition[]): Material[] {
  return definitions.map((definition) => ({
    category,
    pluralName: `${definition.name}s`,
    synonyms: [],
    hazardTags: [],
    allergen: null,
    isBulk: false,
    isRoundMetal: false,
    banWarning: null,
    ...definition,
  }));
}
