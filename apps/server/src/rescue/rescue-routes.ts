import {
  idSchema,
  rescueToyRequestSchema,
  toyRescueListSchema,
  toyRescueSchema,
  updateToyRescueRequestSchema,
} from '@kids-stem/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import type { App } from '../http/create-server';
import { requirePlanFeature } from '../profile/require-plan-feature';
import { formatToyRescue } from './format-toy-rescue';
import { listToyRescues } from './rescue-repository';
import { saveToyRescue, updateToyRescue } from './save-toy-rescue';

export function registerRescueRoutes(app: App, dependencies: AppDependencies): void {
  async function requireToyRescue({ profile }: FastifyRequest): Promise<void> {
    requirePlanFeature(profile, 'hasToyRescue', dependencies.clock.now());
  }

  app.post(
    '/v1/rescue-toy',
    {
      preValidation: requireToyRescue,
      schema: {
        summary: 'Create or revise a toy rescue, and record its hazard check',
        body: rescueToyRequestSchema,
        response: { 200: toyRescueSchema },
      },
    },
    async ({ profile, body, log }) =>
      formatToyRescue(dependencies, await saveToyRescue(dependencies, profile.id, body, log)),
  );

  app.get(
    '/v1/toy-rescues',
    {
      preValidation: requireToyRescue,
      schema: { summary: 'List toy rescues, newest first', response: { 200: toyRescueListSchema } },
    },
    async ({ profile }) => {
      const rows = await listToyRescues(dependencies.database, profile.id);
      return rows.map((row) => formatToyRescue(dependencies, row));
    },
  );

  app.patch(
    '/v1/toy-rescues/:id',
    {
      preValidation: requireToyRescue,
      schema: {
        summary: 'Record the symptom or the decision',
        params: z.object({ id: idSchema }),
        body: updateToyRescueRequestSchema,
        response: { 200: toyRescueSchema },
      },
    },
    async ({ profile, params: { id }, body }) =>
      formatToyRescue(dependencies, await updateToyRescue(dependencies, profile.id, id, body)),
  );
}
