import { z } from 'zod';
import { StartupError } from './startup-error';

const MIN_SIGNING_SECRET_LENGTH = 32;

export const portSchema = z.string().transform(Number).pipe(z.int().min(0).max(65_535));

export const serverEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must be an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string(),
  MEDIA_DIRECTORY: z.string(),
  MODEL_DIRECTORY: z.string(),
  SIGNING_SECRET: z
    .string()
    .min(MIN_SIGNING_SECRET_LENGTH, `must have at least ${MIN_SIGNING_SECRET_LENGTH} characters`),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  PORT: portSchema,
  HOST: z.string().default('0.0.0.0'),
  /** `true`, or the comma-separated addresses or CIDR ranges of the proxies. */
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Treats an empty variable as unset. Throws a StartupError that names every invalid variable. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const nonEmptyVariables = Object.entries(variables).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables), {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new StartupError(['Invalid environment variables:', ...lines].join('\n'));
}
