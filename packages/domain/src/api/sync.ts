import { z } from 'zod';
import { activeProjectSchema, type ActiveProject } from '../entities/active-project';
import { createOptionalSchema, timestampSchema } from '../entities/fields';
import { partSchema, type Part } from '../entities/part';
import { projectSchema } from '../entities/project';

/** The most rows of one kind in one request. */
export const MAX_SYNC_CHANGE_COUNT = 5000;

/** A change whose `updatedAt` is further ahead of the server's clock is rejected. */
export const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

export const activeProjectChangeSchema = activeProjectSchema.extend({
  measurements: createOptionalSchema(activeProjectSchema.shape.measurements, []),
  isSubtractionResolved: createOptionalSchema(z.boolean(), false),
  /** The default is the time of arrival at the server. */
  updatedAt: timestampSchema.nullish(),
});

// The server validates each row separately, so that one invalid row does not block the others.
const changeListSchema = createOptionalSchema(z.array(z.unknown()).max(MAX_SYNC_CHANGE_COUNT), []);

export const syncRequestSchema = z.object({
  cursor: z.int().nonnegative(),
  changes: z.object({ parts: changeListSchema, activeProjects: changeListSchema }),
});

export interface SyncRequest {
  cursor: number;
  changes: { parts: Part[]; activeProjects: ActiveProject[] };
}

const rejectionCodeSchema = z.enum(['clock_ahead', 'part_limit_reached', 'invalid_change']);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

const syncRejectionSchema = z.object({
  entity: z.enum(['part', 'activeProject']),
  /** Null when the rejected row has no string `id`. */
  id: z.string().nullable(),
  code: rejectionCodeSchema,
  message: z.string(),
});
export type SyncRejection = z.infer<typeof syncRejectionSchema>;

/**
 * Holds every row whose revision is above the request's cursor, tombstones included, and the stored
 * row of every change that was ignored.
 */
export const syncResponseSchema = z.object({
  cursor: z.int().nonnegative(),
  parts: z.array(partSchema),
  activeProjects: z.array(activeProjectSchema),
  /** The Project of each entry of `activeProjects` that is not deleted. */
  projects: z.array(projectSchema),
  rejections: z.array(syncRejectionSchema),
  serverTime: timestampSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
