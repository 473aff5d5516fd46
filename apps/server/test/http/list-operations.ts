import type { App } from '../../src/http/create-server';

/** Lists every operation of the OpenAPI document, so that a new route is tested by default. */
export async function listOperations(app: App): Promise<{ method: string; path: string }[]> {
  await app.ready();
  return Object.entries(app.swagger().paths ?? {}).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => ({ method: method.toUpperCase(), path })),
  );
}
