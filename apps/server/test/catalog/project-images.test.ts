import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { BUNDLED_CATALOG_DIRECTORY } from '../../src/catalog/load-catalog';
import { projectIds, readProject } from './project-files';

const IMAGE_DIRECTORY = path.join(BUNDLED_CATALOG_DIRECTORY, 'images', 'projects');

const images = readdirSync(IMAGE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((relativePath) => relativePath.endsWith('.webp'))
  .map((relativePath) => ({
    projectId: path.dirname(relativePath),
    name: path.basename(relativePath, '.webp'),
    digest: createHash('sha256')
      .update(readFileSync(path.join(IMAGE_DIRECTORY, relativePath)))
      .digest('hex'),
  }));

describe.each(projectIds)('%s images', (projectId) => {
  const projectImages = images.filter((image) => image.projectId === projectId);

  it('has a cover and one image for each step', () => {
    const stepNames = readProject(projectId).steps.map((_, stepIndex) => `step-${stepIndex + 1}`);

    expect(new Set(projectImages.map(({ name }) => name))).toEqual(
      new Set(['cover', ...stepNames]),
    );
  });

  it('has no image that equals another in the catalog', () => {
    const duplicates = projectImages.filter((image) =>
      images.some((other) => other !== image && other.digest === image.digest),
    );

    expect(duplicates).toEqual([]);
  });
});
