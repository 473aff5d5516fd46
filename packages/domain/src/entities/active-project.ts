import { z } from 'zod';
import { createTextSchema, idSchema, MAX_NOTE_LENGTH, timestampSchema } from './fields';
import { uploadKeySchema } from './image-keys';

export const MAX_MEASUREMENT_COUNT = 6;
export const MAX_MEASUREMENT_VALUE = 99_999;
export const measurementSchema = z.number().min(0).max(MAX_MEASUREMENT_VALUE);

const activeProjectStatusSchema = z.enum(['active', 'completed', 'abandoned']);
export type ActiveProjectStatus = z.infer<typeof activeProjectStatusSchema>;

export const activeProjectSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  status: activeProjectStatusSchema,
  /** The zero-based index of the step to show, which equals the number of ticked steps. */
  currentStep: z.int().min(0).max(100),
  startedAt: timestampSchema,
  completedAt: timestampSchema.nullable().default(null),
  photoKey: uploadKeySchema.nullable().default(null),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable().default(null),
  predictedValue: measurementSchema.nullable().default(null),
  measurements: z.array(measurementSchema).max(MAX_MEASUREMENT_COUNT).default([]),
  /** True once the user accepted or declined subtracting the used materials from the Parts Box. */
  isSubtractionResolved: z.boolean().default(false),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable().default(null),
});
export type ActiveProject = z.infer<typeof activeProjectSchema>;
