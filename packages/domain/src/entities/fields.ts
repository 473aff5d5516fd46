import { z } from 'zod';

export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 999;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
const MAX_TIMESTAMP_MS = Date.parse('9999-12-31T23:59:59.999Z');

// PostgreSQL cannot store U+0000 or an unpaired surrogate in text or jsonb.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

function fitsLength(text: string, maxCodePointCount: number): boolean {
  // A code point takes one or two UTF-16 code units, so only the lengths between need a count.
  if (text.length <= maxCodePointCount) return true;
  return text.length <= 2 * maxCodePointCount && [...text].length <= maxCodePointCount;
}

/** Returns a schema for storable text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => fitsLength(text, maxLength), `must have at most ${maxLength} characters`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'must not contain U+0000 or an unpaired surrogate',
    );
}

/** Like `schema.default(defaultValue)`, but also for null, which the API uses for an absent value. */
export function createOptionalSchema<Schema extends z.ZodType>(
  schema: Schema,
  defaultValue: z.output<Schema>,
): z.ZodType<z.output<Schema>> {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

export const idSchema = z.uuid().toLowerCase();
export const slugSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
/** Accepts any offset and precision, and yields UTC with milliseconds, as the server stores it. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((timestamp) => Date.parse(timestamp) >= 0 && Date.parse(timestamp) <= MAX_TIMESTAMP_MS, {
    error: 'must be in the years 1970 to 9999',
    abort: true,
  })
  .overwrite((timestamp) => new Date(timestamp).toISOString());
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const quantitySchema = z.int().min(MIN_QUANTITY).max(MAX_QUANTITY);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const categorySchema = z.enum([
  'craft',
  'household',
  'electronic',
  'mechanical',
  'toy_part',
  'fastener',
  'other',
]);
export type Category = z.infer<typeof categorySchema>;

export const conditionSchema = z.enum(['good', 'worn', 'damaged']);
export type Condition = z.infer<typeof conditionSchema>;
