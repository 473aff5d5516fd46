import { z } from 'zod';
import { idSchema, nameSchema, slugSchema } from '../entities/fields';
import { uploadKeySchema } from '../entities/image-keys';
import {
  rescueDecisionSchema,
  stopConditionSchema,
  toyRescueSchema,
  toyTypeSchema,
} from '../entities/toy-rescue';

export const rescueToyRequestSchema = z.object({
  id: idSchema,
  toyName: nameSchema,
  imageKey: uploadKeySchema,
  /** The default is the type that `toyName` suggests. */
  toyType: toyTypeSchema.nullish(),
  /** `stopConditions` lists the questions answered "yes" or "not sure". */
  hazardCheck: z.object({ stopConditions: z.array(stopConditionSchema).max(20) }).nullish(),
});
export type RescueToyRequest = z.infer<typeof rescueToyRequestSchema>;

export const updateToyRescueRequestSchema = z.object({
  /** Null removes the stored symptom. */
  symptom: slugSchema.nullish(),
  decision: rescueDecisionSchema.nullish(),
});
export type UpdateToyRescueRequest = z.infer<typeof updateToyRescueRequestSchema>;

/** Newest first. */
export const toyRescueListSchema = z.array(toyRescueSchema);
