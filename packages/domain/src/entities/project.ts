import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema, quantitySchema, slugSchema } from './fields';

export const MIN_AGE = 7;
export const MAX_AGE = 11;
export const ageSchema = z.int().min(MIN_AGE).max(MAX_AGE);
export const difficultySchema = z.int().min(1).max(3);

export const conceptIdSchema = z.enum([
  'motion',
  'air',
  'structures',
  'machines',
  'sound',
  'light',
  'water',
  'electricity',
]);
export type ConceptId = z.infer<typeof conceptIdSchema>;

export const messLevelSchema = z.enum(['low', 'medium', 'high']);
export type MessLevel = z.infer<typeof messLevelSchema>;

export const challengeSchema = z.object({
  /** Asks for a number, for example "How far will it roll?". */
  question: z.string().min(1),
  /** Follows the number, for example "cm" or "coins". */
  unit: z.string().min(1),
  /** How to run the test and measure the result. */
  test: z.string().min(1),
  /** The one variable to change before the next test. */
  change: z.string().min(1),
});
export type Challenge = z.infer<typeof challengeSchema>;

export const troubleshootingEntrySchema = z.object({
  problem: z.string().min(1),
  fix: z.string().min(1),
});
export type TroubleshootingEntry = z.infer<typeof troubleshootingEntrySchema>;

/** One requirement of a project, compared with the user's inventory. */
export const projectMaterialSchema = z.object({
  materialId: slugSchema.nullable().default(null),
  name: nameSchema,
  quantity: quantitySchema,
  owned: z.boolean(),
  /** The units assigned to this requirement, from 0 to `quantity`. */
  ownedQuantity: z.int().nonnegative().default(0),
  /** The inventory behind `ownedQuantity`. An entry with another `materialId` is a substitute. */
  allocations: z
    .array(
      z.object({
        materialId: slugSchema,
        quantity: quantitySchema,
        note: createTextSchema(300).nullable(),
      }),
    )
    .max(20)
    .default([]),
  /** Every material that the project accepts instead of `materialId`. */
  substituteMaterialIds: z.array(slugSchema).max(20).default([]),
});
export type ProjectMaterial = z.infer<typeof projectMaterialSchema>;

const stepPartSchema = z.object({ materialId: slugSchema, quantity: quantitySchema });

export const projectStepSchema = z.object({
  /** The step number, starting at 1. */
  n: z.int().positive(),
  title: z.string(),
  summary: z.string(),
  /** The detailed text on Pro; equal to `summary` on the free plan. */
  text: z.string(),
  imageHint: z.string(),
  adult: z.boolean(),
  caution: z.string().nullable(),
  /** Null on the free plan. */
  childCaution: z.string().nullable(),
  parts: z.array(stepPartSchema),
  toolIds: z.array(slugSchema),
  /** Null on the free plan. */
  imageKey: z.string().nullable(),
  /** A signed URL for `imageKey`, added to each response and never stored. */
  imageUrl: z.string().nullable(),
});
export type ProjectStep = z.infer<typeof projectStepSchema>;

/** The fields that a project card shows. */
export const projectSummarySchema = z.object({
  title: z.string(),
  conceptId: conceptIdSchema,
  ageMin: ageSchema,
  ageMax: ageSchema,
  minutes: z.int().positive(),
  difficulty: difficultySchema,
  adultRequired: z.boolean(),
  coverImageKey: z.string(),
});
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

/** Everything about a project that does not depend on the user's inventory. */
export const projectContentSchema = projectSummarySchema.extend({
  conceptTitle: z.string(),
  concept: z.string(),
  messLevel: messLevelSchema,
  /** Display names, in the order of `toolIds`. */
  tools: z.array(z.string()),
  toolIds: z.array(slugSchema),
  safetyNotes: z.array(z.string()),
  steps: z.array(projectStepSchema),
  challenge: challengeSchema,
  explanation: z.string(),
  realWorldUse: z.string(),
  troubleshooting: z.array(troubleshootingEntrySchema),
});
export type ProjectContent = z.infer<typeof projectContentSchema>;

/** The user's snapshot of a catalog project, stored when they start it. */
export const projectSchema = projectContentSchema.extend({
  id: idSchema,
  catalogProjectId: slugSchema,
  materials: z.array(projectMaterialSchema),
});
export type Project = z.infer<typeof projectSchema>;
