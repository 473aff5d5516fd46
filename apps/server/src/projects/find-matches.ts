import {
  buildInventory,
  getPlanLimits,
  matchProjects,
  resolveMaterial,
  type MatchProjectsRequest,
  type MatchProjectsResponse,
} from '@kids-stem/domain';
import { getCatalogEntry } from '../catalog/get-catalog-entry';
import type { AppDependencies } from '../dependencies';
import type { ProfileRow } from '../profile/profile-repository';
import { confirmDetectedItems } from '../scans/scan-repository';
import { listInventoryParts } from '../sync/part-repository';
import { listCompletedCatalogProjectIds } from './project-repository';

export async function findMatches(
  { database, catalog, clock }: AppDependencies,
  profile: ProfileRow,
  { items, parts, filters }: MatchProjectsRequest,
): Promise<MatchProjectsResponse> {
  const detectedItemIds = items.flatMap(({ detectedItemId }) => detectedItemId ?? []);
  await confirmDetectedItems(database, profile.id, detectedItemIds);

  const { matches, totalCount, suggestedMaterial } = matchProjects({
    catalogProjects: catalog.projects,
    inventory: buildInventory({
      items,
      parts: parts ?? (await listInventoryParts(database, profile.id)),
    }),
    filters,
    completedCatalogProjectIds: await listCompletedCatalogProjectIds(database, profile.id),
    limit: getPlanLimits(profile, clock.now()).matchCount,
  });

  return {
    items: items.map(({ name }) => ({ name, materialId: resolveMaterial(name)?.id ?? null })),
    totalCount,
    projects: matches.map(({ catalogProject: { id }, coverage, materials, isCompleted }) => ({
      coverage,
      materials,
      isCompleted,
      ...getCatalogEntry(catalog, id).summary,
    })),
    suggestedMaterial,
  };
}
