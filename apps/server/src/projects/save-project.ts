import {
  resolveMaterial,
  type Project,
  type ProjectMaterial,
  type SaveProjectRequest,
} from '@kids-stem/domain';
import { getCatalogEntry } from '../catalog/get-catalog-entry';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { findProjectIds, findProjects, insertProject } from './project-repository';

/** Derives the fields that are absent when a client sends only `name`, `quantity` and `owned`. */
function completeMaterial(material: ProjectMaterial): ProjectMaterial {
  const { name, quantity, owned } = material;
  const materialId = material.materialId ?? resolveMaterial(name)?.id ?? null;
  if (!owned || material.allocations.length > 0) return { ...material, materialId };
  const allocations = materialId ? [{ materialId, quantity, note: null }] : [];
  return { ...material, materialId, ownedQuantity: quantity, allocations };
}

/** A repeated `id` returns the stored snapshot, even after the catalog has changed. */
export async function saveProject(
  { database, catalog, clock }: AppDependencies,
  userId: string,
  id: string,
  request: SaveProjectRequest,
): Promise<Project> {
  const storedIds = await findProjectIds(database, userId, [id]);
  if (!storedIds.has(id)) {
    const { content } = getCatalogEntry(catalog, request.catalogProjectId);
    const materials = request.materials.map(completeMaterial);
    const createdAt = clock.now().toISOString();
    await insertProject(database, userId, { ...request, id, content, materials, createdAt });
  }

  // Read the row back, because a concurrent request may have inserted it first.
  const [project] = await findProjects(database, userId, [id]);
  if (project?.catalogProjectId !== request.catalogProjectId) {
    throw new ApiError('id_conflict', `project ${id} has another catalogProjectId`);
  }
  return project;
}
