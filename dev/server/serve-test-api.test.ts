import { randomUUID } from 'node:crypto';
import { createImage } from '@kids-stem/server/test/support/images';
import { generateEmail } from '@kids-stem/server/test/support/sign-in-requests';
import { spawnScript } from '@kids-stem/server/test/support/spawn-script';
import { afterAll, expect, test } from 'vitest';

const SCRIPT_URL = new URL('serve-test-api.ts', import.meta.url);

const script = await spawnScript(SCRIPT_URL);
const { apiUrl, controlUrl } = JSON.parse(script.firstLine);
afterAll(() => script.terminateProcess('SIGTERM'));

async function sendRequest(method: string, url: string, body?: object, token = '') {
  const isImage = Buffer.isBuffer(body);
  const response = await fetch(url, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': isImage ? 'image/jpeg' : 'application/json',
    },
    body: isImage ? body : JSON.stringify(body),
  });
  return response.status === 204 ? null : response.json();
}

async function signIn(email: string) {
  await sendRequest('POST', `${apiUrl}/v1/sign-in/request-code`, { email });
  const credentials = await sendRequest('GET', `${controlUrl}/sign-in-code?email=${email}`);
  return sendRequest('POST', `${apiUrl}/v1/sign-in/verify-code`, credentials);
}

test('GET /status reports the fake recognizer', async () => {
  expect(await sendRequest('GET', `${controlUrl}/status`)).toEqual({ recognizer: 'fake' });
});

test('GET /sign-in-code returns null values for an address without mail', async () => {
  const url = `${controlUrl}/sign-in-code?email=${generateEmail()}`;

  expect(await sendRequest('GET', url)).toEqual({ email: null, code: null });
});

test('PUT /plan gives a subscription a future expiry by default', async () => {
  const email = generateEmail();
  await sendRequest('PUT', `${controlUrl}/plan`, { email, plan: 'pro_sub' });

  const { profile } = await signIn(email);

  expect(profile.plan).toBe('pro_sub');
  expect(Date.parse(profile.planExpiresAt)).toBeGreaterThan(Date.now());
});

test('PUT /scan-count sets the counter of the current month', async () => {
  const email = generateEmail();
  await sendRequest('PUT', `${controlUrl}/scan-count`, { email, scansThisMonth: 3 });

  expect((await signIn(email)).profile.scansThisMonth).toBe(3);
});

test('PUT /recognizer sets the behavior of later scans', async () => {
  const { token } = await signIn(generateEmail());
  const id = randomUUID();
  const photo = await createImage().jpeg().toBuffer();
  const { imageKey } = await sendRequest('PUT', `${apiUrl}/v1/upload/scan/${id}`, photo, token);

  await sendRequest('PUT', `${controlUrl}/recognizer`, { behavior: 'timeout' });

  expect(
    await sendRequest('POST', `${apiUrl}/v1/analyze-scan`, { id, imageKey }, token),
  ).toMatchObject({ code: 'scan_failed' });
});

test.for([
  ['http://localhost:8082', 'http://localhost:8082'],
  ['https://example.com', null],
])('a 401 response to origin %s allows origin %s', async ([origin, expectedOrigin]) => {
  const response = await fetch(`${apiUrl}/v1/profile`, { headers: { origin } });

  expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
});

test('SIGTERM ends the process with exit code 0', async () => {
  const secondScript = await spawnScript(SCRIPT_URL);

  expect(await secondScript.terminateProcess('SIGTERM')).toBe(0);
});
