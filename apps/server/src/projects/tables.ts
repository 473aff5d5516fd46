import type { ProjectContent, ProjectMaterial } from '@kids-stem/domain';
import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';
import { ownerColumns } from '../profile/tables';

export const projects = pgTable(
  'projects',
  {
    ...ownerColumns,
    id: uuid().notNull(),
    catalogProjectId: text().notNull(),
    /** Always the Pro content. The plan is applied when the row is read. */
    content: jsonb().$type<ProjectContent>().notNull(),
    materials: jsonb().$type<ProjectMaterial[]>().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
