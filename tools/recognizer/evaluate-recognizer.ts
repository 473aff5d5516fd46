import path from 'node:path';
import { parseArgs } from 'node:util';

import { getModelDirectory, runCommand } from '../models/run-command';
import { printReport } from './print-report';
import { readDataset } from './read-dataset';
import { scanPhotos } from './scan-photos';
import { writeContactSheets } from './write-contact-sheets';

const USAGE =
  'Usage: npm run recognizer:evaluate -- <directory> [--split <name>] [--photo-size <pixels>] [--output-directory <directory>]';

async function evaluateRecognizer(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      split: { type: 'string' },
      'photo-size': { type: 'string' },
      'output-directory': { type: 'string' },
    },
  });
  const [directory] = positionals;
  if (directory === undefined) throw new Error(USAGE);

  const dataset = await readDataset(directory);
  const photos = dataset.filter(({ split }) => split === (options.split ?? split));
  if (photos.length === 0) throw new Error(`${directory} has no photo in split ${options.split}`);

  const scannedPhotos = await scanPhotos(photos, {
    modelDirectory: getModelDirectory(),
    photoSize: options['photo-size'] === undefined ? undefined : Number(options['photo-size']),
  });
  printReport(scannedPhotos);

  const outputDirectory =
    options['output-directory'] ?? path.join('output', 'recognizer', path.basename(directory));
  await writeContactSheets(scannedPhotos, outputDirectory);
  console.log(`Wrote the contact sheets to ${outputDirectory}`);
}

await runCommand(evaluateRecognizer);
