import type { Sharp } from 'sharp';
import { expect, test } from 'vitest';

import { detectPhotoIssue } from '../../src/recognizer/pipeline/detect-photo-issue';
import { decodePhoto } from '../../src/recognizer/pipeline/photo';
import { drawPaperClips, drawPhoto } from './support/drawn-photos';

async function detectIssue(photo: Sharp) {
  return detectPhotoIssue(await decodePhoto(await photo.toBuffer()));
}

test('reports no issue for a sharp, well-lit photo', async () => {
  expect(await detectIssue(drawPaperClips())).toBeNull();
});

test('reports an underexposed photo as dark', async () => {
  expect(await detectIssue(drawPaperClips().linear(0.15))).toBe('dark');
});

test('reports no issue for lit objects on a black surface', async () => {
  expect(await detectIssue(drawPaperClips('black'))).toBeNull();
});

test('reports an out-of-focus photo as blurred', async () => {
  expect(await detectIssue(drawPaperClips().blur(8))).toBe('blurred');
});

test('reports horizontal motion blur as blurred', async () => {
  const motionKernel = { width: 61, height: 3, kernel: Array(61 * 3).fill(1) };
  const photo = drawPhoto('<rect x="400" y="300" width="300" height="300"/>');

  expect(await detectIssue(photo.convolve(motionKernel))).toBe('blurred');
});

test('reports a Gaussian blur on one axis as blurred', async () => {
  const square = `<filter id="motion"><feGaussianBlur stdDeviation="12 0"/></filter>
    <rect x="400" y="300" width="300" height="300" filter="url(#motion)"/>`;

  expect(await detectIssue(drawPhoto(square))).toBe('blurred');
});

test('does not report a surface without edges as blurred', async () => {
  expect(await detectIssue(drawPhoto())).toBeNull();
});
