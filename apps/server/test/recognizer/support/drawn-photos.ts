import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

export const PHOTO_WIDTH = 1200;
export const PHOTO_HEIGHT = 900;

export const PAPER_CLIPS = [
  { x: 260, y: 260, angle: 30, color: '#c62828' },
  { x: 880, y: 300, angle: -50, color: '#1565c0' },
  { x: 560, y: 640, angle: 75, color: '#2e7d32' },
];

/** Returns a sharp pipeline, so that a test can darken or blur the photo before encoding it. */
export function drawPhoto(svgContent = '', background = '#ddd6cb') {
  return sharp(
    Buffer.from(
      `<svg width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
        <rect width="100%" height="100%" fill="${background}"/>${svgContent}
      </svg>`,
    ),
  ).jpeg();
}

export function drawPaperClips(background?: string) {
  const wire = 'M-12 -40 V55 a14 14 0 0 0 28 0 V-75 a21 21 0 0 0 -42 0 V75 a28 28 0 0 0 56 0 V-45';
  const paths = PAPER_CLIPS.map(
    ({ x, y, angle, color }) =>
      `<path d="${wire}" transform="translate(${x} ${y}) rotate(${angle})" fill="none"
        stroke="${color}" stroke-width="7" stroke-linecap="round"/>`,
  );
  return drawPhoto(paths.join(''), background);
}

/** Lays out the app's illustrations of up to four materials in a 2 by 2 grid. */
export async function drawTray(materialIds: string[]) {
  const illustrations = materialIds.map(async (materialId, index) => {
    const url = new URL(`../../../../mobile/assets/materials/${materialId}.webp`, import.meta.url);
    return {
      input: await sharp(await readFile(url))
        .resize(380, 380, { fit: 'inside' })
        .toBuffer(),
      left: 150 + (index % 2) * 520,
      top: 50 + Math.floor(index / 2) * 420,
    };
  });
  return drawPhoto().composite(await Promise.all(illustrations));
}
