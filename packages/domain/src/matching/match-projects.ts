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
}

export interface CatalogMatch {
  catalogProject: CatalogProject;
  coverage: number;
  materials: ProjectMaterial[];
  isCompleted: boolean;
}

export interface MatchResult {
  /** Sorted, and not limited by plan. */
  matches: CatalogMatch[];
  suggestedMaterial: SuggestedMaterial | null;
}

function countOwned(materials: readonly ProjectMaterial[]): number {
  return materials.filter((material) => material.owned).length;
}

function countMissing(materials: readonly ProjectMaterial[]): number {
  return materials.length - countOwned(materials);
}

/** Returns owned requirements divided by all requirements. A partial quantity is not owned. */
export function computeCoverage(materials: readonly ProjectMaterial[]): number {
  return countOwned(materials) / materials.length;
}

function passesFilters(project: CatalogProject, filters: MatchFilters): boolean {
  const { age, maxMinutes, difficulty } = filters;
  return (
    (!age || (project.ageMin <= age && age <= project.ageMax)) &&
    (!maxMinutes || project.minutes <= maxMinutes) &&
    (!difficulty || project.difficulty === difficulty)
  );
}

function compareMatches(first: CatalogMatch, second: CatalogMatch): number {
  return (
    second.coverage - first.coverage ||
    Number(first.isCompleted) - Number(second.isCompleted) ||
    countMissing(first.materials) - countMissing(second.materials) ||
    countOwned(second.materials) - countOwned(first.materials) ||
    first.catalogProject.title.localeCompare(second.catalogProject.title, 'en')
  );
}

/** Returns the projects that pass `filters` and have a coverage of at least 0.6. */
export function matchProjects({
  catalogProjects,
  inventory,
  filters,
  completedCatalogProjectIds,
}: MatchOptions): MatchResult {
  const completedIds = new Set(completedCatalogProjectIds);
  const candidates = catalogProjects
    .filter((catalogProject) => passesFilters(catalogProject, filters ?? {}))
    .map((catalogProject): CatalogMatch => {
      const materials = allocateMaterials(catalogProject.requirements, inventory);
      const isCompleted = completedIds.has(catalogProject.id);
      return { catalogProject, coverage: computeCoverage(materials), materials, isCompleted };
    });
  const incompleteRequirementLists = candidates
    .filter(({ coverage }) => coverage < 1)
    .map(({ catalogProject }) => catalogProject.requirements);

  return {
    matches: candidates.filter(({ coverage }) => coverage >= MIN_COVERAGE).sort(compareMatches),
    suggestedMaterial: suggestMaterial(incompleteRequirementLists, inventory),
  };
}
