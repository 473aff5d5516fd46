import {
  activeProjectChangeSchema,
  MAX_CLOCK_SKEW_MS,
  parseUploadKey,
  partSchema,
  type ActiveProject,
  type Part,
  type SyncRejection,
  type SyncRequest,
} from '@kids-stem/domain';
import { z } from 'zod';

export type SyncedRow = Part | ActiveProject;

interface ValidationContext {
  userId: string;
  now: Date;
}

const compiledPartSchema = z.compile(partSchema);
const compiledActiveProjectSchema = z.compile(activeProjectChangeSchema);
const identifiedChangeSchema = z.object({ id: z.string() });

function findViolation(
  { updatedAt, photoKey }: Pick<SyncedRow, 'updatedAt' | 'photoKey'>,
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

function validateRows<
  Change extends { id: string; updatedAt?: string | null; photoKey: string | null },
>(
  entity: SyncRejection['entity'],
  schema: z.ZodType<Change>,
  changes: unknown[],
  context: ValidationContext,
): { rows: (Change & { updatedAt: string })[]; rejections: SyncRejection[] } {
  const rows = [];
  const rejections: SyncRejection[] = [];

  for (const change of changes) {
    const { data: fields, error } = schema.safeParse(change);
    if (error) {
      const id = identifiedChangeSchema.safeParse(change).data?.id ?? null;
      const [issue] = error.issues;
      const message = `${[entity, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`;
      rejections.push({ entity, id, code: 'invalid_change', message });
      continue;
    }
    const row = { ...fields, updatedAt: fields.updatedAt ?? context.now.toISOString() };
    const violation = findViolation(row, context);
    if (violation) rejections.push({ entity, id: row.id, ...violation });
    else rows.push(row);
  }
  return { rows, rejections };
}

/** Validates each change separately, so that an invalid one does not block the others. */
export function validateChanges(
  changes: { parts: unknown[]; activeProjects: unknown[] },
  context: ValidationContext,
): { validChanges: SyncRequest['changes']; rejections: SyncRejection[] } {
  const parts = validateRows('part', compiledPartSchema, changes.parts, context);
  const activeProjects = validateRows(
    'activeProject',
    compiledActiveProjectSchema,
    changes.activeProjects,
    context,
  );
  return {
    validChanges: { parts: parts.rows, activeProjects: activeProjects.rows },
    rejections: [...parts.rejections, ...activeProjects.rejections],
  };
}
