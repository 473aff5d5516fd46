import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { PictureFormat } from '../browser/picture-request';

export const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const REPOSITORY_DIRECTORY = path.resolve(SOURCE_DIRECTORY, '../..');

const TARGET_KINDS = ['projects', 'toys', 'materials', 'app'] as const;

/** The scene module at `<kind>/<id>.ts`. `name` is `<kind>/<id>`. */
export interface Target {
  kind: (typeof TARGET_KINDS)[number];
  id: string;
  name: string;
}

export interface PictureOutput {
  /** Relative to the repository. The extension selects the encoder. */
  filePath: string;
  format: PictureFormat;
  /** Replaces transparency. */
  backgroundColor?: string;
}

const STEP_FORMAT = { width: 1200, height: 900, marginRatio: 0.06 };
const MATERIAL_FORMAT = { width: 256, height: 256, marginRatio: 0.08 };
const APP_FORMAT = { width: 800, height: 600, marginRatio: 0.06 };

/** Pictures in app/ that have their own path and format. */
const APP_OUTPUT_OVERRIDES: Record<string, PictureOutput> = {
  icon: {
    filePath: 'apps/mobile/assets/icon.png',
    format: { width: 1024, height: 1024, marginRatio: 0.1 },
    backgroundColor: '#FFE29A',
  },
  // The margin keeps the picture inside Android's safe zone, a circle of 66/108 of the width.
  'adaptive-icon': {
    filePath: 'apps/mobile/assets/adaptive-icon.png',
    format: { width: 1024, height: 1024, marginRatio: 0.26 },
  },
  'splash-icon': {
    filePath: 'apps/mobile/assets/splash-icon.png',
    format: { width: 1024, height: 1024, marginRatio: 0.14 },
  },
  'sample-tray': {
    filePath: 'dev/preview/sample-tray.jpg',
    format: { width: 1600, height: 1200, marginRatio: 0.03 },
    backgroundColor: '#D9C3A5',
  },
};

export function listTargets(): Target[] {
  return TARGET_KINDS.flatMap((kind) =>
    readdirSync(path.join(SOURCE_DIRECTORY, kind))
      .filter((fileName) => /^[^.]+\.ts$/.test(fileName))
      .map((fileName) => path.basename(fileName, '.ts'))
      .map((id) => ({ kind, id, name: `${kind}/${id}` })),
  );
}

/** Resolves selectors of the form `<kind>` or `<kind>/<id>`. An empty list selects all targets. */
export function selectTargets(targets: Target[], selectors: string[]): Target[] {
  if (selectors.length === 0) return targets;
  return selectors.flatMap((selector) => {
    const matches = targets.filter(({ kind, name }) => selector === kind || selector === name);
    if (matches.length === 0) {
      throw new Error(`target ${selector} matches no module in ${TARGET_KINDS.join('/, ')}/`);
    }
    return matches;
  });
}

export function getPictureOutput(target: Target, pictureName: string): PictureOutput {
  const fileName = `${pictureName}.webp`;
  switch (target.kind) {
    case 'projects':
    case 'toys':
      return {
        filePath: `apps/server/catalog/images/${target.name}/${fileName}`,
        format: STEP_FORMAT,
      };
    case 'materials':
      return { filePath: `apps/mobile/assets/materials/${fileName}`, format: MATERIAL_FORMAT };
    case 'app':
      return (
        APP_OUTPUT_OVERRIDES[pictureName] ?? {
          filePath: `apps/mobile/assets/illustrations/${fileName}`,
          format: APP_FORMAT,
        }
      );
  }
}
