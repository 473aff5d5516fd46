import { z } from 'zod';
import { createTextSchema, emailSchema, timestampSchema } from '../entities/fields';
import { billingProviderSchema, productIdSchema, profileSchema } from '../entities/profile';

export const SIGN_IN_CODE_LENGTH = 6;

/** Accepts a code as it is pasted or autofilled: with spaces, hyphens or full-width digits. */
export const signInCodeSchema = z
  .string()
  .max(64)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export const requestCodeRequestSchema = z.object({ email: emailSchema });

export const verifyCodeRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const verifyCodeResponseSchema = z.object({
  token: z.string(),
  expiresAt: timestampSchema,
  profile: profileSchema,
});
export type VerifyCodeResponse = z.infer<typeof verifyCodeResponseSchema>;

/** A session expires this long after its last use. */
export const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

export const verifyPurchaseRequestSchema = z.object({
  billingProvider: billingProviderSchema,
  productId: productIdSchema,
  /** The signed transaction (JWS) for `app_store`, the purchase token for `play_store`. */
  purchaseToken: createTextSchema(32_768).min(1),
});
export type VerifyPurchaseRequest = z.infer<typeof verifyPurchaseRequestSchema>;
