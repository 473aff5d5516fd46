import { z } from 'zod';
import { quantitySchema, slugSchema } from '../entities/fields';
import {
  ageSchema,
  challengeSchema,
  conceptIdSchema,
  difficultySchema,
  messLevelSchema,
  troubleshootingEntrySchema,
} from '../entities/project';
import { materialIdSchema } from '../materials/materials';
import { toolIdSchema } from '../materials/tool-vocabulary';
import { hazardTagSchema } from '../safety/hazard-tags';

const textSchema = z.string().min(1);

const requirementSchema = z.strictObject({
  materialId: materialIdSchema,
  quantity: quantitySchema,
  /** One unit of a substitute replaces one unit. `note` says where the steps differ. */
  substitutes: z
    .array(z.strictObject({ materialId: materialIdSchema, note: textSchema.max(300).optional() }))
    .default([]),
});
export type Requirement = z.infer<typeof requirementSchema>;

const catalogStepSchema = z.strictObject({
  title: textSchema.max(32),
  /** The free plan's text, complete enough to build from without a picture. */
  summary: textSchema,
  /** The detailed text for Pro. */
  text: textSchema,
  /** Describes the picture for screen readers. */
  imageHint: textSchema,
  parts: z
    .array(z.strictObject({ materialId: materialIdSchema, quantity: quantitySchema }))
    .default([]),
  toolIds: z.array(toolIdSchema).default([]),
  /** `caution` addresses the adult, and `childCaution` explains it in a child's words. */
  hazards: z
    .array(z.strictObject({ tag: hazardTagSchema, caution: textSchema, childCaution: textSchema }))
    .default([]),
});
export type CatalogStep = z.infer<typeof catalogStepSchema>;

/** The format of `catalog/projects/<id>.json`. Tools and adult flags are derived from the steps. */
export const catalogProjectSchema = z.strictObject({
  id: slugSchema,
  title: textSchema,
  conceptId: conceptIdSchema,
  /** For example "Action and reaction". */
  conceptTitle: textSchema,
  /** The science in one sentence. */
  concept: textSchema,
  ageMin: ageSchema,
  ageMax: ageSchema,
  minutes: z.int().positive(),
  difficulty: difficultySchema,
  messLevel: messLevelSchema,
  requirements: z.array(requirementSchema).min(1),
  /** Notes beyond those derived from hazard tags and allergens. */
  safetyNotes: z.array(textSchema).default([]),
  steps: z.array(catalogStepSchema).min(5).max(10),
  challenge: challengeSchema,
  explanation: textSchema,
  realWorldUse: textSchema,
  troubleshooting: z.array(troubleshootingEntrySchema).min(2).max(4),
});
export type CatalogProject = z.infer<typeof catalogProjectSchema>;
