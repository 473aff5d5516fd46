import type { ActiveProjectStatus, Category, Condition, PartSource } from '@kids-stem/domain';
import {
  bigint,
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';
import { ownerColumns } from '../profile/tables';
import { projects } from '../projects/tables';

const syncedColumns = {
  ...ownerColumns,
  id: uuid().notNull(),
  revision: bigint({ mode: 'number' }).notNull(),
  photoKey: text(),
  updatedAt: isoTimestamp().notNull(),
  deletedAt: isoTimestamp(),
};

export const parts = pgTable(
  'parts',
  {
    ...syncedColumns,
    name: text().notNull(),
    category: text().$type<Category>().notNull(),
    quantity: integer().notNull(),
    condition: text().$type<Condition>().notNull(),
    source: text().$type<PartSource>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
  ],
);

export const activeProjects = pgTable(
  'active_projects',
  {
    ...syncedColumns,
    projectId: uuid().notNull(),
    status: text().$type<ActiveProjectStatus>().notNull(),
    currentStep: integer().notNull(),
    startedAt: isoTimestamp().notNull(),
    completedAt: isoTimestamp(),
    note: text(),
    predictedValue: doublePrecision(),
    measurements: jsonb().$type<number[]>().notNull(),
    isSubtractionResolved: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
    foreignKey({
      columns: [table.userId, table.projectId],
      foreignColumns: [projects.userId, projects.id],
    }).onDelete('cascade'),
  ],
);
