import { z } from 'zod';
import { idSchema } from '../entities/fields';
import { imageKeySchema, uploadKeySchema, uploadKindSchema } from '../entities/image-keys';
import { detectedItemSchema, photoIssueSchema } from '../entities/scan';

/** The longest side of a photo in pixels, applied by the device and again by the server. */
export const MAX_PHOTO_SIDE = 1600;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 50_000_000;

export const uploadParamsSchema = z.object({ kind: uploadKindSchema, id: idSchema });
export const uploadResponseSchema = z.object({ imageKey: uploadKeySchema });

export const signUrlRequestSchema = z.object({ imageKey: imageKeySchema });
export const signUrlResponseSchema = z.object({ url: z.string() });

export const analyzeScanRequestSchema = z.object({ id: idSchema, imageKey: uploadKeySchema });
export type AnalyzeScanRequest = z.infer<typeof analyzeScanRequestSchema>;

export const analyzeScanResponseSchema = z.object({
  items: z.array(detectedItemSchema),
  photoIssue: photoIssueSchema.nullable(),
});
export type AnalyzeScanResponse = z.infer<typeof analyzeScanResponseSchema>;
