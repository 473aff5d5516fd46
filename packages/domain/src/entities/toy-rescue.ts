import { z } from 'zod';
import {
  categorySchema,
  conditionSchema,
  idSchema,
  nameSchema,
  quantitySchema,
  slugSchema,
  timestampSchema,
} from './fields';

export const toyTypeSchema = z.enum([
  'remote-control-car',
  'pull-back-car',
  'wind-up-toy',
  'battery-train',
  'talking-plush',
  'plain-plush',
  'light-up-toy',
  'sound-toy',
  'fan-toy',
  'walking-robot',
  'foam-blaster',
  'unpowered-toy',
  'unknown',
]);
export type ToyType = z.infer<typeof toyTypeSchema>;

/** A property of a toy that forbids opening it. */
export const stopConditionSchema = z.enum([
  'mains_powered',
  'rechargeable',
  'damaged_battery',
  'camera_flash',
  'laser',
  'glass_screen',
  'liquid',
]);
export type StopCondition = z.infer<typeof stopConditionSchema>;

export const rescueDecisionSchema = z.enum(['undecided', 'repair', 'recycle', 'reuse']);
export type RescueDecision = z.infer<typeof rescueDecisionSchema>;

export const symptomSchema = z.object({
  id: slugSchema,
  label: z.string().min(1),
  /** Simplest first. */
  fixes: z.array(z.string().min(1)),
});

const candidatePartSchema = z.object({
  materialId: slugSchema,
  name: nameSchema,
  category: categorySchema,
  condition: conditionSchema,
  quantity: quantitySchema,
  /** What to inspect before keeping the part. */
  note: z.string(),
});
export type CandidatePart = z.infer<typeof candidatePartSchema>;

const rescueStepSchema = z.object({
  title: z.string(),
  text: z.string(),
  caution: z.string().nullable(),
  imageHint: z.string(),
  imageKey: z.string(),
  imageUrl: z.string(),
});

/**
 * `steps`, `stepDetails`, `symptoms`, `reassemblySteps`, `toolIds` and `candidateParts` are empty
 * before the hazard check and under a stop condition.
 */
export const toyRescueSchema = z.object({
  id: idSchema,
  toyName: nameSchema,
  toyType: toyTypeSchema,
  imageKey: z.string(),
  /** Begins with the button cell, magnet and spring checks, in that order. */
  hazards: z.array(z.string()),
  isHazardChecked: z.boolean(),
  /** The union of the user's answers and the conditions that `toyName` implies. */
  stopConditions: z.array(stopConditionSchema),
  toolIds: z.array(slugSchema),
  symptoms: z.array(symptomSchema),
  /** The `id` of the selected symptom. */
  symptom: slugSchema.nullable(),
  /** The `text` of each entry of `stepDetails`. Every step needs an adult hold. */
  steps: z.array(z.string()),
  stepDetails: z.array(rescueStepSchema),
  reassemblySteps: z.array(z.string()),
  candidateParts: z.array(candidatePartSchema),
  recyclingGuidance: z.array(
    z.object({ piece: z.string().min(1), instruction: z.string().min(1) }),
  ),
  decision: rescueDecisionSchema,
  createdAt: timestampSchema,
});
export type ToyRescue = z.infer<typeof toyRescueSchema>;
