import path from 'node:path';

import dotenv from 'dotenv';

/** Loads `.env` and runs `command`. A failure prints its message and sets exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  dotenv.config({ quiet: true });
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

export function getModelDirectory(): string {
  return path.resolve(process.env.MODEL_DIRECTORY || 'models');
}
