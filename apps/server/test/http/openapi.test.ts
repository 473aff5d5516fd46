import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { expect } from 'vitest';
import { test } from '../support/fixtures';

const filepath = fileURLToPath(new URL('../../../../docs/openapi.json', import.meta.url));

test('docs/openapi.json is current (update it with `npm run openapi:generate --workspace apps/server`)', async ({
  server,
}) => {
  const { body } = await server.app.inject('/v1/openapi.json');

  const document = await format(body, { ...(await resolveConfig(filepath)), filepath });

  await expect(document).toMatchFileSnapshot(filepath);
});
