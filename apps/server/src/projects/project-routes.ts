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
import { BULK_BODY_LIMIT_BYTES, type App } from '../http/create-server';
import { listInventoryParts } from '../sync/part-repository';
import { findMatches } from './find-matches';
import { formatGuide } from './format-guide';
import { saveProject } from './save-project';
import { serializeMatches } from './serialize-matches';

export function registerProjectRoutes(app: App, dependencies: AppDependencies): void {
  const { database, catalog } = dependencies;

  app.post(
    '/v1/match-projects',
    {
      bodyLimit: BULK_BODY_LIMIT_BYTES,
      serializerCompiler: () => (response) => serializeMatches(catalog, response),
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
    async ({ profile, params: { id }, body }) =>
      formatGuide(dependencies, profile, await saveProject(dependencies, profile.id, id, body)),
  );
}
