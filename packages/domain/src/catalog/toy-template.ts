import { z } from 'zod';
import { conditionSchema, quantitySchema } from '../entities/fields';
import { symptomSchema, toyRescueSchema, toyTypeSchema } from '../entities/toy-rescue';
import { materialIdSchema } from '../materials/materials';
import { toolIdSchema } from '../materials/tool-vocabulary';

const textSchema = z.string().min(1);

/** The format of `catalog/toys/<toyType>.json`. Its text addresses the adult. */
export const toyTemplateSchema = z.strictObject({
  toyType: toyTypeSchema,
  /** Begins with "Button cells: ", "Magnets: " and "Springs: " entries, then this toy's other hazards. */
  hazards: z.array(textSchema).min(3),
  toolIds: z.array(toolIdSchema),
  symptoms: z.array(symptomSchema).min(1),
  steps: z
    .array(
      z.strictObject({
        title: textSchema.max(32),
        text: textSchema,
        caution: textSchema.nullable().default(null),
        imageHint: textSchema,
      }),
    )
    .min(1),
  reassemblySteps: z.array(textSchema).min(1),
  reusableParts: z.array(
    z.strictObject({
      materialId: materialIdSchema,
      quantity: quantitySchema,
      condition: conditionSchema,
      /** What to inspect before keeping the part. */
      note: textSchema,
    }),
  ),
  recyclingGuidance: toyRescueSchema.shape.recyclingGuidance.min(1),
});
export type ToyTemplate = z.infer<typeof toyTemplateSchema>;
