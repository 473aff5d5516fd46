import {
  MAX_CLOCK_SKEW_MS,
  parseUploadKey,
  type ActiveProject,
  type Part,
  type SyncRejection,
} from '@kids-stem/domain';
import { z } from 'zod';

export type SyncedRow = Part | ActiveProject;

interface ValidationContext {
  userId: string;
  now: Date;
}

const identifiedChangeSchema = z.object({ id: z.string() });

function findViolation(
  { updatedAt, photoKey }: SyncedRow,
  { userId, now }: ValidationContext,
): Pick<SyncRejection, 'code' | 'message'> | null {
  if (Date.parse(updatedAt) - now.getTime() > MAX_CLOCK_SKEW_MS) {
    return {
      code: 'clock_ahead',
      message: `updatedAt must be at most ${MAX_CLOCK_SKEW_MS} ms after serverTime, received ${updatedAt}`,
    };
  }
  if (photoKey !== null && parseUploadKey(photoKey)?.userId !== userId) {
    return { code: 'invalid_change', message: 'photoKey must belong to this account' };
  }
  return null;
}

/** Validates each change separately, so that an invalid one does not block the others. */
export function validateChanges<Row extends SyncedRow>(
  entity: SyncRejection['entity'],
  schema: z.ZodType<Row>,
  changes: unknown[],
  context: ValidationContext,
): { rows: Row[]; rejections: SyncRejection[] } {
  const rows: Row[] = [];
  const rejections: SyncRejection[] = [];

  for (const change of changes) {
    const { data: row, error } = schema.safeParse(change);
    if (error) {
      const id = identifiedChangeSchema.safeParse(change).data?.id ?? null;
      const [issue] = error.issues;
      const message = `${[entity, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`;
      rejections.push({ entity, id, code: 'invalid_change', message });
      continue;
    }
    const violation = findViolation(row, context);
    if (violation) rejections.push({ entity, id: row.id, ...violation });
    else rows.push(row);
  }
  return { rows, rejections };
}
