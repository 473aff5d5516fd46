import type { Sharp } from 'sharp';
import { expect, test } from 'vitest';

import { computeIntersectionOverUnion, type ScoredBox } from '../../src/recognizer/pipeline/boxes';
import { decodePhoto } from '../../src/recognizer/pipeline/photo';
import { proposeRegions } from '../../src/recognizer/pipeline/propose-regions';
import { drawPhoto } from './support/drawn-photos';
import { buildBox } from './support/regions';

/** Tile 0 is the whole photo, and tile 1 is its top-left 80%. */
async function proposeFromTiles(photo: Sharp, boxesByTile: ScoredBox[][] = []) {
  let tileIndex = 0;
  return proposeRegions(await decodePhoto(await photo.toBuffer()), {
    localizeObjects: async () => boxesByTile[tileIndex++] ?? [],
    embedImages: async () => [],
  });
}

test('finds a thin loop that the localizer misses', async () => {
  const loop = '<circle cx="400" cy="300" r="100" fill="none" stroke="peru" stroke-width="6"/>';

  const proposals = await proposeFromTiles(drawPhoto(loop));

  expect(proposals).toHaveLength(1);
  expect(computeIntersectionOverUnion(proposals[0], buildBox(297, 197, 206))).toBeGreaterThan(0.85);
});

test('ignores a soft shadow', async () => {
  const shadow = `<radialGradient id="shadow"><stop stop-opacity="0.4"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <circle cx="600" cy="450" r="80" fill="url(#shadow)"/>`;

  expect(await proposeFromTiles(drawPhoto(shadow).blur(30))).toEqual([]);
});

test('drops a weak box that only one tile reports', async () => {
  expect(await proposeFromTiles(drawPhoto(), [[buildBox(0.2, 0.2, 0.2, 0.4)]])).toEqual([]);
});

test('keeps a weak box that two tiles report, in pixels of the photo', async () => {
  const boxesByTile = [[buildBox(0.2, 0.2, 0.2, 0.4)], [buildBox(0.25, 0.25, 0.25, 0.4)]];

  expect(await proposeFromTiles(drawPhoto(), boxesByTile)).toMatchObject([
    { left: 240, top: 180, right: 480, bottom: 360 },
  ]);
});

test('drops a box that the edge of its tile cuts', async () => {
  expect(await proposeFromTiles(drawPhoto(), [[], [buildBox(0.8, 0.4, 0.2, 0.9)]])).toEqual([]);
});
