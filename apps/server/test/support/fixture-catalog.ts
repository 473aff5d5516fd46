import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  toyTypeSchema,
  type CatalogSection,
  type ToyTemplate,
  type ToyType,
} from '@kids-stem/domain';
import sharp from 'sharp';
import { FIXTURE_PROJECTS } from './fixture-projects';

function buildToyTemplate(toyType: ToyType): ToyTemplate {
  return {
    toyType,
    hazards: [
      'Button cells: look for a small round battery door.',
      'Magnets: look for loose or missing magnets.',
      'Springs: let any spring run down first.',
    ],
    toolIds: ['screwdriver'],
    symptoms: [
      {
        id: 'does-not-move',
        label: 'It does not move',
        fixes: ['Fit new batteries.', 'Clean the contacts.'],
      },
      { id: 'wheel-stuck', label: 'A wheel is stuck', fixes: ['Pull any hair off the axle.'] },
    ],
    steps: [
      {
        title: 'Remove the batteries',
        text: 'Open the battery door and take out every battery.',
        caution: 'Stop if a battery is leaking.',
        imageHint: 'The open battery door',
      },
      {
        title: 'Open the body',
        text: 'Undo the screws and lift off the body.',
        caution: null,
        imageHint: 'The body lifted off',
      },
    ],
    reassemblySteps: ['Refit the body.', 'Fasten the battery door with its screw.'],
    reusableParts: [
      { materialId: 'toy-wheel', quantity: 4, condition: 'good', note: 'Check for cracks.' },
      { materialId: 'axle', quantity: 2, condition: 'good', note: 'Check that it is straight.' },
      { materialId: 'dc-motor', quantity: 1, condition: 'worn', note: 'Keep it closed.' },
    ],
    recyclingGuidance: [
      { piece: 'Batteries', instruction: 'Take them to a battery collection point.' },
    ],
  };
}

/** Writes the fixture projects, one template for each toy type, and a plain picture for each key. */
export async function writeFixtureCatalog(catalogDirectory: string): Promise<void> {
  const picture = await sharp({
    create: { width: 120, height: 90, channels: 3, background: 'tan' },
  })
    .webp()
    .toBuffer();

  async function writeEntry(section: CatalogSection, id: string, entry: { steps: unknown[] }) {
    const imageDirectory = path.join(catalogDirectory, 'images', section, id);
    await mkdir(imageDirectory, { recursive: true });
    await mkdir(path.join(catalogDirectory, section), { recursive: true });
    await writeFile(path.join(catalogDirectory, section, `${id}.json`), JSON.stringify(entry));
    for (const name of ['cover', ...entry.steps.map((_step, index) => `step-${index + 1}`)]) {
      await writeFile(path.join(imageDirectory, `${name}.webp`), picture);
    }
  }

  await Promise.all([
    ...FIXTURE_PROJECTS.map((project) => writeEntry('projects', project.id, project)),
    ...toyTypeSchema.options.map((toyType) =>
      writeEntry('toys', toyType, buildToyTemplate(toyType)),
    ),
  ]);
}
