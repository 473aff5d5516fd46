import type { MatchPart } from '@kids-stem/domain';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { defineStatement, type Queryable } from '../database/database';
import { parts } from './tables';

const isInPartsBox = and(eq(parts.userId, sql.placeholder('userId')), isNull(parts.deletedAt));

const getStatements = defineStatement((database) => ({
  selectInventory: database
    .select({
      id: parts.id,
      name: parts.name,
      quantity: parts.quantity,
      condition: parts.condition,
    })
    .from(parts)
    .where(isInPartsBox)
    .prepare('select_inventory_parts'),
  countParts: database
    .select({ partCount: count() })
    .from(parts)
    .where(isInPartsBox)
    .prepare('count_parts'),
}));

export function listInventoryParts(database: Queryable, userId: string): Promise<MatchPart[]> {
  return getStatements(database).selectInventory.execute({ userId });
}

/** Excludes tombstones. */
export async function countParts(database: Queryable, userId: string): Promise<number> {
  const [row] = await getStatements(database).countParts.execute({ userId });
  return row?.partCount ?? 0;
}
