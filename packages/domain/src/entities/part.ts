import { z } from 'zod';
import {
  categorySchema,
  conditionSchema,
  idSchema,
  nameSchema,
  quantitySchema,
  timestampSchema,
} from './fields';
import { uploadKeySchema } from './image-keys';

const partSourceSchema = z.enum(['scan', 'manual', 'rescue']);
export type PartSource = z.infer<typeof partSourceSchema>;

/** A user's stock of one item. `resolveMaterial(name)` gives its Material. */
export const partSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: categorySchema,
  quantity: quantitySchema,
  condition: conditionSchema,
  photoKey: uploadKeySchema.nullable().default(null),
  source: partSourceSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable().default(null),
});
export type Part = z.infer<typeof partSchema>;
