import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { countExpectedClasses, getClassName } from './compute-metrics';
import type { ScannedPhoto } from './scan-photos';

const cellSize = 400;
const captionHeight = 36;
const columnCount = 4;
const photosPerSheet = 12;
const expectedColor = '#4cff7a';
const unexpectedColor = '#ff6b6b';

/** Draws each photo with its boxes: green for a labelled class, red for any other. */
export async function writeContactSheets(
  photos: ScannedPhoto[],
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const rowHeight = cellSize + captionHeight;
  for (let sheetIndex = 0; sheetIndex * photosPerSheet < photos.length; sheetIndex++) {
    const sheetPhotos = photos.slice(sheetIndex * photosPerSheet).slice(0, photosPerSheet);
    const cells = await Promise.all(
      sheetPhotos.map(async (photo, index) => ({
        input: await drawCell(photo),
        left: (index % columnCount) * cellSize,
        top: Math.floor(index / columnCount) * rowHeight,
      })),
    );
    const width = columnCount * cellSize;
    const height = Math.ceil(cells.length / columnCount) * rowHeight;
    await sharp({ create: { width, height, channels: 3, background: 'black' } })
      .composite(cells)
      .toFile(path.join(outputDirectory, `contact-sheet-${sheetIndex + 1}.jpg`));
  }
}

async function drawCell(photo: ScannedPhoto): Promise<Buffer> {
  const { data, info } = await sharp(photo.filePath)
    .autoOrient()
    .resize(cellSize, cellSize, { fit: 'inside' })
    .toBuffer({ resolveWithObject: true });
  const labels = Object.entries(photo.expectedItems).map(([id, quantity]) => `${quantity} ${id}`);
  const overlay = `<svg width="${cellSize}" height="${cellSize + captionHeight}">
    ${drawText(`${path.basename(photo.filePath)} ${photo.photoIssue ?? ''}`, 2, 15, 'white')}
    ${drawText(labels.join(', '), 2, 31, 'silver')}
    <g transform="translate(0 ${captionHeight})">${drawBoxes(photo, info.width, info.height)}</g>
  </svg>`;
  return sharp(data)
    .extend({ top: captionHeight, right: cellSize - info.width, bottom: cellSize - info.height })
    .composite([{ input: Buffer.from(overlay) }])
    .png()
    .toBuffer();
}

function drawBoxes(photo: ScannedPhoto, width: number, height: number): string {
  const expectedClasses = countExpectedClasses(photo);
  return photo.items
    .flatMap(({ name, materialId, confidence, boundingBoxes }) => {
      const isExpected = materialId !== null && expectedClasses.has(getClassName(materialId));
      const color = isExpected ? expectedColor : unexpectedColor;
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
