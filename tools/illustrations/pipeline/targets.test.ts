import { describe, expect, it } from 'vitest';
import { getPictureOutput, listTargets, selectTargets } from './targets';
import type { Target } from './targets';

const project: Target = { kind: 'projects', id: 'balloon-racer', name: 'projects/balloon-racer' };
const artwork: Target = { kind: 'app', id: 'artwork', name: 'app/artwork' };
const icons: Target = { kind: 'app', id: 'icons', name: 'app/icons' };
const targets = [project, artwork, icons];

describe('listTargets', () => {
  it('discovers scene modules by directory', () => {
    expect(listTargets()).toEqual(expect.arrayContaining(targets));
  });
});

describe('selectTargets', () => {
  it('selects every target when there is no selector', () => {
    expect(selectTargets(targets, [])).toEqual(targets);
  });

  it('selects every target of a kind', () => {
    expect(selectTargets(targets, ['app'])).toEqual([artwork, icons]);
  });

  it('selects one target by name', () => {
    expect(selectTargets(targets, ['app/icons'])).toEqual([icons]);
  });

  it('throws an error that names an unknown selector', () => {
    expect(() => selectTargets(targets, ['app/missing'])).toThrow('app/missing');
  });
});

describe('getPictureOutput', () => {
  it.each([
    [project, 'step-2', 'apps/server/catalog/images/projects/balloon-racer/step-2.webp'],
    [artwork, 'empty-box', 'apps/mobile/assets/illustrations/empty-box.webp'],
    [icons, 'icon', 'apps/mobile/assets/icon.png'],
  ])('returns the file path for $name', (target, pictureName, expectedPath) => {
    expect(getPictureOutput(target, pictureName).filePath).toBe(expectedPath);
  });
});
