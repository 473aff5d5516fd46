import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const PLATFORMS = ['ios', 'android'] as const;

const exportMetadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  byteCount: number;
  /** The paths in the source map, relative to the workspace root and starting with a slash. */
  sources: string[];
}

/** Exports the release Hermes bundles of an Expo project to its `dist` directory. */
export function exportBundles(projectDirectory: string): Bundle[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', '--source-maps', ...platformArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const outputDirectory = path.join(projectDirectory, 'dist');
  const { fileMetadata } = exportMetadataSchema.parse(
    readJson(path.join(outputDirectory, 'metadata.json')),
  );
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
    return { platform, byteCount: statSync(bundlePath).size, sources };
  });
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
