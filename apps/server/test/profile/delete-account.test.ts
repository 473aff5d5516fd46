import { expect } from 'vitest';
import { expectError } from '../support/assertions';
import { readAllRows } from '../support/inspect-database';
import { test } from '../support/fixtures';
import { listMediaFiles } from '../support/media-files';
import { populateAccount } from '../support/populate-account';
import { receiveCode, verifyCode } from '../support/sign-in-requests';
import { signInUser } from '../support/test-user';

test('leaves no row with the id or the address of the account', async ({ server, proUser }) => {
  await populateAccount(proUser);

  await proUser.sendRequest('DELETE', '/v1/profile');

  const remainingRows = JSON.stringify(await readAllRows(server.database));
  expect(remainingRows).not.toContain(proUser.id);
  expect(remainingRows).not.toContain(proUser.email);
});

test('deletes every photo', async ({ storage, proUser }) => {
  await populateAccount(proUser);
  expect(listMediaFiles(storage, proUser.id)).toHaveLength(4);

  await proUser.sendRequest('DELETE', '/v1/profile');

  expect(listMediaFiles(storage, proUser.id)).toEqual([]);
});

test('ends the sessions of every device', async ({ server, user }) => {
  const secondDevice = await signInUser(server, { email: user.email });

  await user.sendRequest('DELETE', '/v1/profile');

  expectError(await secondDevice.sendRequest('GET', '/v1/profile'), 'unauthorized');
});

test('invalidates a pending sign-in code', async ({ server, user }) => {
  const code = await receiveCode(server, user.email);

  await user.sendRequest('DELETE', '/v1/profile');

  expectError(await verifyCode(server, user.email, code), 'invalid_code');
});

test('gives the same address an empty account afterwards', async ({ server, proUser }) => {
  await populateAccount(proUser);
  await proUser.sendRequest('DELETE', '/v1/profile');

  const newUser = await signInUser(server, { email: proUser.email });

  expect(await newUser.syncChanges()).toMatchObject({ cursor: 0, parts: [], activeProjects: [] });
});
