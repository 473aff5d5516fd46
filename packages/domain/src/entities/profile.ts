import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const planSchema = z.enum(['free', 'pro_sub', 'pro_lifetime']);
export type Plan = z.infer<typeof planSchema>;

export const profileSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  createdAt: timestampSchema,
  plan: planSchema,
  planExpiresAt: timestampSchema.nullable(),
  scansThisMonth: z.int().nonnegative(),
  /** The UTC month that `scansThisMonth` counts, as YYYY-MM. */
  scanMonth: z.string().regex(/^\d{4}-\d{2}$/),
});
export type Profile = z.infer<typeof profileSchema>;

export const billingProviderSchema = z.enum(['app_store', 'play_store']);
export type BillingProvider = z.infer<typeof billingProviderSchema>;

export const productIdSchema = z.enum(['pro_monthly', 'pro_yearly', 'pro_lifetime']);
export type ProductId = z.infer<typeof productIdSchema>;
