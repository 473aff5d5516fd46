/** A fault in the settings or the services that they name. Its message is enough to correct it. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Prints a StartupError without its stack, or any other error in full, and exits with code 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
