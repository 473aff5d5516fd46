import { z } from 'zod';
import {
  conditionSchema,
  createOptionalSchema,
  idSchema,
  nameSchema,
  quantitySchema,
  slugSchema,
} from '../entities/fields';
import {
  ageSchema,
  difficultySchema,
  projectContentSchema,
  projectMaterialSchema,
  projectSummarySchema,
} from '../entities/project';

export const MAX_MATCH_ITEM_COUNT = 200;
const MAX_MATCH_PART_COUNT = 10_000;

const matchItemSchema = z.object({
  name: nameSchema,
  quantity: quantitySchema,
  /** Marks that DetectedItem as confirmed. */
  detectedItemId: idSchema.nullish(),
  /** The Part whose quantity already includes this item. */
  partId: idSchema.nullish(),
});
export type MatchItem = z.infer<typeof matchItemSchema>;

const matchPartSchema = z.object({
  id: idSchema.nullish(),
  name: nameSchema,
  quantity: quantitySchema,
  condition: createOptionalSchema(conditionSchema, 'good'),
  deletedAt: z.string().nullish(),
});
export type MatchPart = z.infer<typeof matchPartSchema>;

const matchFiltersSchema = z.object({
  age: ageSchema.nullish(),
  maxMinutes: z.int().positive().nullish(),
  difficulty: difficultySchema.nullish(),
});
export type MatchFilters = z.infer<typeof matchFiltersSchema>;

export const matchProjectsRequestSchema = z.object({
  items: z.array(matchItemSchema).max(MAX_MATCH_ITEM_COUNT),
  /** The device's Parts Box, unsynced edits included. The default is the stored Parts Box. */
  parts: z.array(matchPartSchema).max(MAX_MATCH_PART_COUNT).nullish(),
  filters: matchFiltersSchema.nullish(),
});
export type MatchProjectsRequest = z.infer<typeof matchProjectsRequestSchema>;

const projectMatchSchema = projectSummarySchema.extend({
  /** The catalog project id. */
  id: slugSchema,
  coverage: z.number().min(0).max(1),
  materials: z.array(projectMaterialSchema),
  isCompleted: z.boolean(),
});
export type ProjectMatch = z.infer<typeof projectMatchSchema>;

/** The one material that would bring the most projects to full coverage. */
const suggestedMaterialSchema = z.object({
  materialId: slugSchema,
  projectCount: z.int().positive(),
});
export type SuggestedMaterial = z.infer<typeof suggestedMaterialSchema>;

export const matchProjectsResponseSchema = z.object({
  items: z.array(z.object({ name: z.string(), materialId: slugSchema.nullable() })),
  /** The number of matches after the filters and before the plan's limit. */
  totalCount: z.int().nonnegative(),
  projects: z.array(projectMatchSchema),
  suggestedMaterial: suggestedMaterialSchema.nullable(),
});
export type MatchProjectsResponse = z.infer<typeof matchProjectsResponseSchema>;

/** `materials` is compared with the stored Parts Box. */
export const catalogProjectResponseSchema = projectContentSchema.extend({
  id: slugSchema,
  materials: z.array(projectMaterialSchema),
});
export type CatalogProjectResponse = z.infer<typeof catalogProjectResponseSchema>;

export const saveProjectRequestSchema = z.object({
  catalogProjectId: slugSchema,
  materials: z.array(projectMaterialSchema).max(30),
});
export type SaveProjectRequest = z.infer<typeof saveProjectRequestSchema>;
