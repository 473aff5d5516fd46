import swagger from '@fastify/swagger';
import {
  activeProjectSchema,
  errorResponseSchema,
  partSchema,
  profileSchema,
  projectMaterialSchema,
  projectSchema,
  projectStepSchema,
  toyRescueSchema,
} from '@kids-stem/domain';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { App } from './create-server';

const COMPONENT_SCHEMAS = {
  ActiveProject: activeProjectSchema,
  Error: errorResponseSchema,
  Part: partSchema,
  Profile: profileSchema,
  Project: projectSchema,
  ProjectMaterial: projectMaterialSchema,
  ProjectStep: projectStepSchema,
  ToyRescue: toyRescueSchema,
};

/** Serves the OpenAPI document of every route that is registered after this call. */
export async function registerOpenApi(app: App): Promise<void> {
  const schemaRegistry = z.registry<{ id?: string }>();
  for (const [id, schema] of Object.entries(COMPONENT_SCHEMAS)) schemaRegistry.add(schema, { id });
  const transformRoute = createJsonSchemaTransform({ schemaRegistry });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kids STEM project builder API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema?.response as object), default: errorResponseSchema };
      return transformRoute({ ...route, schema: { ...schema, response } });
    },
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });

  app.get('/v1/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
