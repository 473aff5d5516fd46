import type { Project } from '@kids-stem/domain';
import isDeepEqual from 'fast-deep-equal';
import type { LocalDatabase } from '../platform/local-database';
import type { Transaction } from './connection';
import { projects } from './schema';

/** The Project of each ActiveProject, as the server last sent it. */
export class ProjectSnapshots {
  private readonly projectsById: Map<string, Project>;

  constructor(private readonly database: LocalDatabase) {
    const records = database.select().from(projects).all();
    this.projectsById = new Map(records.map(({ id, project }) => [id, project]));
  }

  findProject(id: string): Project | null {
    return this.projectsById.get(id) ?? null;
  }

  /** Removes the signed URLs, which expire. An unchanged Project keeps its object identity. */
  writeProject(transaction: Transaction, receivedProject: Project): void {
    const steps = receivedProject.steps.map((step) => ({ ...step, imageUrl: null }));
    const project = { ...receivedProject, steps };
    if (isDeepEqual(project, this.projectsById.get(project.id))) return;

    this.database
      .insert(projects)
      .values({ id: project.id, project })
      .onConflictDoUpdate({ target: projects.id, set: { project } })
      .run();
    transaction.onCommit(() => this.projectsById.set(project.id, project));
  }
}
