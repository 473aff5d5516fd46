import type { ActiveProject, Part } from '@kids-stem/domain';
import { and, eq, getTableColumns, getTableName, gt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { defineStatement, type Queryable } from '../database/database';
import { activeProjects, parts } from './tables';

type SyncedTable = typeof parts | typeof activeProjects;

/** Each method runs at most one query, whatever the number of rows. */
export interface SyncedRepository<Row> {
  findByIds(database: Queryable, userId: string, ids: string[]): Promise<Row[]>;
  listAfterRevision(database: Queryable, userId: string, revision: number): Promise<Row[]>;
  /** Assigns consecutive revisions that start at `lastRevision + 1`, and returns the highest. */
  upsertRows(
    database: Queryable,
    userId: string,
    rows: Row[],
    lastRevision: number,
  ): Promise<number>;
}

/** Expands the `rowsJson` placeholder, a JSON array, into records with the columns of `table`. */
function selectJsonRecords(table: SyncedTable): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${sql.placeholder('rowsJson')})
    as records(${sql.join(definitions, sql`, `)})`;
}

/** `Row` must be the entity that `table` stores: Drizzle cannot infer it for a union of tables. */
function createSyncedRepository<Row extends Part | ActiveProject>(
  table: SyncedTable,
): SyncedRepository<Row> {
  const tableName = getTableName(table);
  const { userId: userIdColumn, revision: revisionColumn, ...rowColumns } = getTableColumns(table);
  const isOwned = eq(userIdColumn, sql.placeholder('userId'));

  const getStatements = defineStatement((database) => ({
    selectByIds: database
      .select(rowColumns)
      .from(table)
      .where(and(isOwned, sql`${table.id} = any(${sql.placeholder('ids')})`))
      .prepare(`select_${tableName}_by_ids`),
    selectAfterRevision: database
      .select(rowColumns)
      .from(table)
      .where(and(isOwned, gt(revisionColumn, sql.placeholder('revision'))))
      .orderBy(revisionColumn)
      .prepare(`select_${tableName}_after_revision`),
    upsert: database
      .insert(table)
      .select(selectJsonRecords(table))
      .onConflictDoUpdate({
        target: [userIdColumn, table.id],
        set: getTableColumns(alias(table, 'excluded')),
      })
      .prepare(`upsert_${tableName}`),
  }));

  return {
    async findByIds(database, userId, ids) {
      if (ids.length === 0) return [];
      const rows = await getStatements(database).selectByIds.execute({ userId, ids });
      return rows as Row[];
    },
    async listAfterRevision(database, userId, revision) {
      const rows = await getStatements(database).selectAfterRevision.execute({ userId, revision });
      return rows as Row[];
    },
    async upsertRows(database, userId, rows, lastRevision) {
      if (rows.length === 0) return lastRevision;
      const records = rows.map((row, index) => ({
        ...row,
        userId,
        revision: lastRevision + 1 + index,
      }));
      await getStatements(database).upsert.execute({ rowsJson: JSON.stringify(records) });
      return lastRevision + rows.length;
    },
  };
}

export const syncedParts = createSyncedRepository<Part>(parts);
export const syncedActiveProjects = createSyncedRepository<ActiveProject>(activeProjects);
