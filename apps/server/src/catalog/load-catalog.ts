import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  catalogProjectSchema,
  deriveProjectContent,
  projectSummarySchema,
  toyTemplateSchema,
  toyTypeSchema,
  type CatalogProject,
  type ProjectContent,
  type ProjectSummary,
  type ToyTemplate,
  type ToyType,
} from '@kids-stem/domain';
import { z } from 'zod';
import { StartupError } from '../startup-error';

export const BUNDLED_CATALOG_DIRECTORY = fileURLToPath(new URL('../../catalog', import.meta.url));

export interface CatalogEntry {
  catalogProject: CatalogProject;
  content: ProjectContent;
  summary: ProjectSummary & { id: string };
}

export interface Catalog {
  projects: readonly CatalogProject[];
  entriesById: ReadonlyMap<string, CatalogEntry>;
  toyTemplates: Record<ToyType, ToyTemplate>;
  /** The image key `catalog/<path>` is the file `<imageDirectory>/<path>`. */
  imageDirectory: string;
}

async function readCatalogFile<Value>(filePath: string, schema: z.ZodType<Value>): Promise<Value> {
  try {
    return schema.parse(JSON.parse(await readFile(filePath, 'utf8')));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new StartupError(`Invalid catalog file ${filePath}:\n${reason}`, { cause });
  }
}

async function readProjects(directory: string): Promise<CatalogProject[]> {
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.json'));
  return Promise.all(
    fileNames.map((fileName) =>
      readCatalogFile(path.join(directory, fileName), catalogProjectSchema),
    ),
  );
}

async function readToyTemplates(directory: string): Promise<Record<ToyType, ToyTemplate>> {
  const entries = await Promise.all(
    toyTypeSchema.options.map(async (toyType) => [
      toyType,
      await readCatalogFile(path.join(directory, `${toyType}.json`), toyTemplateSchema),
    ]),
  );
  return Object.fromEntries(entries);
}

function createEntry(catalogProject: CatalogProject): CatalogEntry {
  const content = deriveProjectContent(catalogProject);
  const summary = { id: catalogProject.id, ...projectSummarySchema.parse(content) };
  return { catalogProject, content, summary };
}

export async function loadCatalog(catalogDirectory: string): Promise<Catalog> {
  const projects = await readProjects(path.join(catalogDirectory, 'projects'));
  return {
    projects,
    entriesById: new Map(projects.map((project) => [project.id, createEntry(project)])),
    toyTemplates: await readToyTemplates(path.join(catalogDirectory, 'toys')),
    imageDirectory: path.join(catalogDirectory, 'images'),
  };
}
