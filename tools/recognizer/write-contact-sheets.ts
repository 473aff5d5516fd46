import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { countExpectedClasses, getClassName } from './compute-metrics';
import type { ScannedPhoto } from './scan-photos';

const CELL_SIZE = 400;
const CAPTION_HEIGHT = 36;
const COLUMN_COUNT = 4;
const PHOTOS_PER_SHEET = 12;
const EXPECTED_COLOR = '#4cff7a';
const UNEXPECTED_COLOR = '#ff6b6b';

/** Draws each photo with its boxes: green for a labelled class, red for any other. */
export async function writeContactSheets(
  photos: ScannedPhoto[],
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const rowHeight = CELL_SIZE + CAPTION_HEIGHT;
  for (let sheetIndex = 0; sheetIndex * PHOTOS_PER_SHEET < photos.length; sheetIndex++) {
    const sheetPhotos = photos.slice(sheetIndex * PHOTOS_PER_SHEET).slice(0, PHOTOS_PER_SHEET);
    const cells = await Promise.all(
      sheetPhotos.map(async (photo, index) => ({
        input: await drawCell(photo),
        left: (index % COLUMN_COUNT) * CELL_SIZE,
        top: Math.floor(index / COLUMN_COUNT) * rowHeight,
      })),
    );
    const width = COLUMN_COUNT * CELL_SIZE;
    const height = Math.ceil(cells.length / COLUMN_COUNT) * rowHeight;
    await sharp({ create: { width, height, channels: 3, background: 'black' } })
      .composite(cells)
      .toFile(path.join(outputDirectory, `contact-sheet-${sheetIndex + 1}.jpg`));
  }
}

async function drawCell(photo: ScannedPhoto): Promise<Buffer> {
  const { data, info } = await sharp(photo.filePath)
    .autoOrient()
    .resize(CELL_SIZE, CELL_SIZE, { fit: 'inside' })
    .toBuffer({ resolveWithObject: true });
  const labels = Object.entries(photo.expectedItems).map(([id, quantity]) => `${quantity} ${id}`);
  const overlay = `<svg width="${CELL_SIZE}" height="${CELL_SIZE + CAPTION_HEIGHT}">
    ${drawText(`${path.basename(photo.filePath)} ${photo.photoIssue ?? ''}`, 2, 15, 'white')}
    ${drawText(labels.join(', '), 2, 31, 'silver')}
    <g transform="translate(0 ${CAPTION_HEIGHT})">${drawBoxes(photo, info.width, info.height)}</g>
  </svg>`;
  return sharp(data)
    .extend({ top: CAPTION_HEIGHT, right: CELL_SIZE - info.width, bottom: CELL_SIZE - info.height })
    .composite([{ input: Buffer.from(overlay) }])
    .png()
    .toBuffer();
}

function drawBoxes(photo: ScannedPhoto, width: number, height: number): string {
  const expectedClasses = countExpectedClasses(photo);
  return photo.items
    .flatMap(({ name, materialId, confidence, boundingBoxes }) => {
      const isExpected = materialId !== null && expectedClasses.has(getClassName(materialId));
      const color = isExpected ? EXPECTED_COLOR : UNEXPECTED_COLOR;
      return boundingBoxes.map(
        (box) => `<g transform="translate(${box.x * width} ${box.y * height})">
          <rect width="${box.width * width}" height="${box.height * height}"
            fill="none" stroke="${color}" stroke-width="2"/>
          ${drawText(`${name} ${confidence.toFixed(2)}`, 2, 12, color)}
        </g>`,
      );
    })
    .join('');
}

function drawText(text: string, left: number, baseline: number, color: string): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${left}" y="${baseline}" font-family="sans-serif" font-size="13" fill="${color}"
    stroke="black" stroke-width="3" paint-order="stroke">${escapedText}</text>`;
}
