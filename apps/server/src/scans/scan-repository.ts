import { randomUUID } from 'node:crypto';
import type { AnalyzeScanRequest, AnalyzeScanResponse, Recognition } from '@kids-stem/domain';
import { and, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import { defineStatement, type Queryable } from '../database/database';
import { detectedItems, scans } from './tables';

// A concurrent request with the same id must not overwrite a stored result.
const isNotReady = ne(scans.status, 'ready');

function matchScan(userId: string, scanId: string): SQL | undefined {
  return and(eq(scans.userId, userId), eq(scans.id, scanId));
}

/** Returns null unless the scan has the status `ready`. */
export async function findScanResult(
  database: Queryable,
  userId: string,
  scanId: string,
): Promise<AnalyzeScanResponse | null> {
  const [scan] = await database.select().from(scans).where(matchScan(userId, scanId));
  if (scan?.status !== 'ready') return null;

  const {
    userId: userIdColumn,
    scanId: scanIdColumn,
    itemIndex,
    confirmed,
    ...itemColumns
  } = getTableColumns(detectedItems);
  const items = await database
    .select(itemColumns)
    .from(detectedItems)
    .where(and(eq(userIdColumn, userId), eq(scanIdColumn, scanId)))
    .orderBy(itemIndex);
  return { items, photoIssue: scan.photoIssue };
}

export async function markScanAnalyzing(
  database: Queryable,
  userId: string,
  { id, imageKey }: AnalyzeScanRequest,
  now: Date,
): Promise<void> {
  await database
    .insert(scans)
    .values({ userId, id, imageKey, status: 'analyzing', createdAt: now.toISOString() })
    .onConflictDoUpdate({
      target: [scans.userId, scans.id],
      set: { imageKey, status: 'analyzing', error: null },
      setWhere: isNotReady,
    });
}

export async function markScanFailed(
  database: Queryable,
  userId: string,
  scanId: string,
  error: string,
): Promise<void> {
  await database
    .update(scans)
    .set({ status: 'failed', error })
    .where(and(matchScan(userId, scanId), isNotReady));
}

export async function storeScanResult(
  transaction: Queryable,
  userId: string,
  scanId: string,
  { items: recognizedItems, photoIssue }: Recognition,
): Promise<AnalyzeScanResponse> {
  await transaction
    .update(scans)
    .set({ status: 'ready', photoIssue, error: null })
    .where(matchScan(userId, scanId));

  const items = recognizedItems.map((item) => ({ id: randomUUID(), ...item }));
  if (items.length > 0) {
    await transaction
      .insert(detectedItems)
      .values(items.map((item, itemIndex) => ({ ...item, userId, scanId, itemIndex })));
  }
  return { items, photoIssue };
}

const getConfirmStatement = defineStatement((database) =>
  database
    .update(detectedItems)
    .set({ confirmed: true })
    .where(
      and(
        eq(detectedItems.userId, sql.placeholder('userId')),
        sql`${detectedItems.id} = any(${sql.placeholder('ids')})`,
        eq(detectedItems.confirmed, false),
      ),
    )
    .prepare('confirm_detected_items'),
);

export async function confirmDetectedItems(
  database: Queryable,
  userId: string,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) await getConfirmStatement(database).execute({ userId, ids });
}
