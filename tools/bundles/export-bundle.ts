import { execFile } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';

export const PLATFORMS = ['ios', 'android'] as const;

const APP_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
export const RELEASE_ENTRY = path.join(APP_DIRECTORY, 'index.tsx');
export const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

interface Bundle {
  byteCount: number;
  /** The paths that the source map lists. */
  sources: string[];
}

/** Compiles `entryPath` to Hermes bytecode with the command that a native release build runs. */
export async function exportBundle(
  entryPath: string,
  platform: (typeof PLATFORMS)[number],
): Promise<Bundle> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${path.parse(entryPath).name}.${platform}.hbc`);
  const sourceMapPath = `${bundlePath}.map`;
  await promisify(execFile)(
    'npx',
    [
      'expo',
      'export:embed',
      '--bytecode',
      '--dev=false',
      '--minify=true',
      `--platform=${platform}`,
      `--entry-file=${entryPath}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { cwd: APP_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );

  const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(sourceMapPath, 'utf8')));
  return { byteCount: (await stat(bundlePath)).size, sources };
}
