import type { MatchFilters, SuggestedMaterial } from '../api/projects';
import type { CatalogProject } from '../catalog/catalog-project';
import type { ProjectMaterial } from '../entities/project';
import { allocateMaterials } from './allocate-materials';
import type { Inventory } from './inventory';
import { suggestMaterial } from './suggest-material';

const MIN_COVERAGE = 0.6;

export interface MatchOptions {
  catalogProjects: readonly CatalogProject[];
  inventory: Inventory;
  filters?: MatchFilters | null;
  completedCatalogProjectIds?: Iterable<string>;
  /** The most matches to return. The default is all. */
  limit?: number;
}

export interface CatalogMatch {
  catalogProject: CatalogProject;
  /** Owned requirements divided by all requirements. A partial quantity is not owned. */
  coverage: number;
  materials: ProjectMaterial[];
  isCompleted: boolean;
}

export interface MatchResult {
  /** Best first. */
  matches: CatalogMatch[];
  /** The number of matches before `limit` is applied. */
  totalCount: number;
  suggestedMaterial: SuggestedMaterial | null;
}

interface Candidate extends CatalogMatch {
  ownedCount: number;
  missingCount: number;
}

function passesFilters(project: CatalogProject, filters: MatchFilters): boolean {
  const { age, maxMinutes, difficulty } = filters;
  return (
    (!age || (project.ageMin <= age && age <= project.ageMax)) &&
    (!maxMinutes || project.minutes <= maxMinutes) &&
    (!difficulty || project.difficulty === difficulty)
  );
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    second.coverage - first.coverage ||
    Number(first.isCompleted) - Number(second.isCompleted) ||
    first.missingCount - second.missingCount ||
    second.ownedCount - first.ownedCount ||
    first.catalogProject.title.localeCompare(second.catalogProject.title, 'en')
  );
}

/** Returns the projects that pass `filters` and have a coverage of at least 0.6. */
export function matchProjects({
  catalogProjects,
  inventory,
  filters,
  completedCatalogProjectIds,
  limit = Infinity,
}: MatchOptions): MatchResult {
  const completedIds = new Set(completedCatalogProjectIds);
  const candidates = catalogProjects
    .filter((catalogProject) => passesFilters(catalogProject, filters ?? {}))
    .map((catalogProject): Candidate => {
      const materials = allocateMaterials(catalogProject.requirements, inventory);
      const ownedCount = materials.reduce((count, { owned }) => count + Number(owned), 0);
      return {
        catalogProject,
        materials,
        ownedCount,
        missingCount: materials.length - ownedCount,
        coverage: ownedCount / materials.length,
        isCompleted: completedIds.has(catalogProject.id),
      };
    });
  const matches = candidates
    .filter(({ coverage }) => coverage >= MIN_COVERAGE)
    .sort(compareCandidates);

  return {
    matches: matches.slice(0, limit),
    totalCount: matches.length,
    suggestedMaterial: suggestMaterial(candidates, inventory),
  };
}
