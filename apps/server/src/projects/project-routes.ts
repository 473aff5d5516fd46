import {
  allocateMaterials,
  buildInventory,
  catalogProjectResponseSchema,
  idSchema,
  matchProjectsRequestSchema,
  matchProjectsResponseSchema,
  projectSchema,
  saveProjectRequestSchema,
  slugSchema,
} from '@kids-stem/domain';
import { z } from 'zod';
import { getCatalogEntry } from '../catalog/get-catalog-entry';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { BULK_BODY_LIMIT_BYTES, type App } from '../http/create-server';
import { listInventoryParts } from '../sync/part-repository';
import { findMatches } from './find-matches';
import { formatGuide } from './format-guide';
import { findProjects, insertProject } from './project-repository';

export function registerProjectRoutes(app: App, dependencies: AppDependencies): void {
  const { database, catalog, clock } = dependencies;

  app.post(
    '/v1/match-projects',
    {
      bodyLimit: BULK_BODY_LIMIT_BYTES,
      schema: {
        summary: 'List the catalog projects that fit the confirmed items and the Parts Box',
        body: matchProjectsRequestSchema,
        response: { 200: matchProjectsResponseSchema },
      },
    },
    ({ profile, body }) => findMatches(dependencies, profile, body),
  );

  app.get(
    '/v1/catalog/projects/:id',
    {
      schema: {
        summary: 'Read a catalog project',
        params: z.object({ id: slugSchema }),
        response: { 200: catalogProjectResponseSchema },
      },
    },
    async ({ profile, params: { id } }) => {
      const { catalogProject, content } = getCatalogEntry(catalog, id);
      const parts = await listInventoryParts(database, profile.id);
      const inventory = buildInventory({ items: [], parts });
      const materials = allocateMaterials(catalogProject.requirements, inventory);
      return formatGuide(dependencies, profile, { ...content, id, materials });
    },
  );

  app.put(
    '/v1/projects/:id',
    {
      schema: {
        summary: 'Store a snapshot of a catalog project',
        params: z.object({ id: idSchema }),
        body: saveProjectRequestSchema,
        response: { 200: projectSchema },
      },
    },
    async ({ profile, params: { id }, body }) => {
      const { content } = getCatalogEntry(catalog, body.catalogProjectId);
      const createdAt = clock.now().toISOString();
      await insertProject(database, profile.id, { ...body, id, content, createdAt });

      const [project] = await findProjects(database, profile.id, [id]);
      if (project?.catalogProjectId !== body.catalogProjectId) {
        throw new ApiError('id_conflict', `project ${id} has another catalogProjectId`);
      }
      return formatGuide(dependencies, profile, project);
    },
  );
}
