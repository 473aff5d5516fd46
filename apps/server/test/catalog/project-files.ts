import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { catalogProjectSchema, type CatalogProject, type CatalogStep } from '@kids-stem/domain';
import { BUNDLED_CATALOG_DIRECTORY } from '../../src/catalog/load-catalog';

const PROJECT_DIRECTORY = path.join(BUNDLED_CATALOG_DIRECTORY, 'projects');

export const projectIds = readdirSync(PROJECT_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));

/** Call it inside a test, so that an invalid file fails only the tests of that project. */
export function readProject(projectId: string) {
  const filePath = path.join(PROJECT_DIRECTORY, `${projectId}.json`);
  return catalogProjectSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

/** Returns the material of each requirement and of each substitute. */
export function listMaterialIds({ requirements }: CatalogProject) {
  return requirements
    .flatMap((requirement) => [requirement, ...requirement.substitutes])
    .map(({ materialId }) => materialId);
}

export function joinStepText({ summary, text }: CatalogStep) {
  return `${summary} ${text}`;
}
