import type { Project } from '@kids-stem/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { defineStatement, type Queryable } from '../database/database';
import { activeProjects } from '../sync/tables';
import { projects } from './tables';

const hasRequestedId = and(
  eq(projects.userId, sql.placeholder('userId')),
  sql`${projects.id} = any(${sql.placeholder('ids')})`,
);

const getStatements = defineStatement((database) => ({
  selectProjects: database.select().from(projects).where(hasRequestedId).prepare('select_projects'),
  selectProjectIds: database
    .select({ id: projects.id })
    .from(projects)
    .where(hasRequestedId)
    .prepare('select_project_ids'),
  selectCompleted: database
    .select({ catalogProjectId: projects.catalogProjectId })
    .from(activeProjects)
    .innerJoin(
      projects,
      and(eq(projects.userId, activeProjects.userId), eq(projects.id, activeProjects.projectId)),
    )
    .where(
      and(
        eq(activeProjects.userId, sql.placeholder('userId')),
        eq(activeProjects.status, 'completed'),
        isNull(activeProjects.deletedAt),
      ),
    )
    .prepare('select_completed_projects'),
}));

/** Keeps the stored row when `row.id` exists. */
export async function insertProject(
  database: Queryable,
  userId: string,
  row: Omit<typeof projects.$inferInsert, 'userId'>,
): Promise<void> {
  await database
    .insert(projects)
    .values({ ...row, userId })
    .onConflictDoNothing();
}

/** Returns the Pro content. Pass each project to `formatGuide` before sending it. */
export async function findProjects(
  database: Queryable,
  userId: string,
  ids: string[],
): Promise<Project[]> {
  if (ids.length === 0) return [];
  const rows = await getStatements(database).selectProjects.execute({ userId, ids });
  return rows.map(({ id, catalogProjectId, content, materials }) => ({
    ...content,
    id,
    catalogProjectId,
    materials,
  }));
}

/** Returns those of `ids` that identify a project of this user. */
export async function findProjectIds(
  database: Queryable,
  userId: string,
  ids: string[],
): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await getStatements(database).selectProjectIds.execute({ userId, ids });
  return new Set(rows.map(({ id }) => id));
}

export async function listCompletedCatalogProjectIds(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const rows = await getStatements(database).selectCompleted.execute({ userId });
  return rows.map(({ catalogProjectId }) => catalogProjectId);
}
