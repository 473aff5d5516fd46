import { z } from 'zod';
import { categorySchema, idSchema, nameSchema, quantitySchema, slugSchema } from './fields';

const fractionSchema = z.number().min(0).max(1);

/** Fractions of the upright photo's width and height, measured from its top-left corner. */
export const boundingBoxSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

export const photoIssueSchema = z.enum(['dark', 'blurred']);
export type PhotoIssue = z.infer<typeof photoIssueSchema>;

export const recognizedItemSchema = z.object({
  name: nameSchema,
  category: categorySchema,
  quantity: quantitySchema,
  confidence: fractionSchema,
  materialId: slugSchema.nullable().default(null),
  boundingBoxes: z.array(boundingBoxSchema).default([]),
  alternativeMaterialIds: z.array(slugSchema).default([]),
});
export type RecognizedItem = z.infer<typeof recognizedItemSchema>;

/** The output of a Recognizer. */
export const recognitionSchema = z.object({
  items: z.array(recognizedItemSchema),
  photoIssue: photoIssueSchema.nullable().default(null),
});
export type Recognition = z.infer<typeof recognitionSchema>;

export const detectedItemSchema = recognizedItemSchema.extend({ id: idSchema });
export type DetectedItem = z.infer<typeof detectedItemSchema>;
