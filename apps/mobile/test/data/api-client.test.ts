import { MAX_UPLOAD_BYTES } from '@kids-stem/domain';
import { describe, expect, it } from 'vitest';
import { ApiClient, ApiError, getErrorText } from '../../src/api';
import { FakeNetwork } from '../fakes/fake-network';

const API_URL = 'http://127.0.0.1';

/** Every request is answered by `response`, or stalls without one. */
function createClient(response?: Response) {
  const network = new FakeNetwork();
  if (response) network.interceptRequests('/', () => response);
  else network.stallRequests();
  const session = { hasEnded: false };
  const transport = { apiUrl: API_URL, fetch: network.fetch, responseTimeoutMs: 20 };
  const api = new ApiClient(transport, 'token', () => (session.hasEnded = true));
  return { api, network, session };
}

describe('ApiClient', () => {
  it('rejects with network_error when offline', async () => {
    const { api, network } = createClient();
    network.setOnline(false);

    await expect(api.getProfile()).rejects.toMatchObject({ code: 'network_error' });
  });

  it('rejects with timeout when no response arrives', async () => {
    const { api } = createClient();

    await expect(api.getProfile()).rejects.toMatchObject({ code: 'timeout' });
  });

  it('rejects with an AbortError when the caller aborts', async () => {
    const { api } = createClient();
    const controller = new AbortController();

    const request = api.getProfile(controller.signal);
    controller.abort();

    await expect(request).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('rejects with invalid_response when the body does not match the schema', async () => {
    const { api } = createClient(Response.json({ id: 1 }));

    await expect(api.getProfile()).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it.each([
    ['getProfile', (api: ApiClient) => api.getProfile()],
    ['deleteProfile', (api: ApiClient) => api.deleteProfile()],
    ['downloadImage', (api: ApiClient) => api.downloadImage(`${API_URL}/image`)],
  ])('%s rejects the page of a captive portal', async (_name, sendRequest) => {
    const { api } = createClient(new Response('<html>Hotel Wi-Fi</html>'));

    await expect(sendRequest(api)).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it("maps a proxy's 503 to service_busy", async () => {
    const { api } = createClient(new Response('<html></html>', { status: 503 }));

    await expect(api.getProfile()).rejects.toMatchObject({ code: 'service_busy' });
  });

  it('keeps the session after a 401 that has no API error body', async () => {
    const { api, session } = createClient(new Response('<html></html>', { status: 401 }));

    await expect(api.getProfile()).rejects.toMatchObject({ code: 'invalid_response' });
    expect(session.hasEnded).toBe(false);
  });

  it('rejects an oversized upload without sending it', async () => {
    const { api, network } = createClient();
    const bytes = new Uint8Array(MAX_UPLOAD_BYTES + 1);

    const upload = api.uploadImage({ kind: 'part', id: 'id', bytes });

    await expect(upload).rejects.toMatchObject({ code: 'image_too_large' });
    expect(network.requests).toEqual([]);
  });

  it('sends no session token with an image download', async () => {
    const { api, network } = createClient(
      new Response('bytes', { headers: { 'Content-Type': 'image/jpeg' } }),
    );

    await api.downloadImage(`${API_URL}/image`);

    expect(network.requests.map(({ headers }) => headers)).toEqual([{}]);
  });
});

describe('getErrorText', () => {
  it.each([
    ['invalid_code', 'Code incorrect or expired'],
    ['network_error', 'Needs a connection'],
    ['scan_failed', 'Scan failed, try again'],
    ['service_busy', 'Service busy, try again'],
  ] as const)('maps %s to "%s"', (code, expectedText) => {
    expect(getErrorText(new ApiError(code, 'technical message'))).toBe(expectedText);
  });

  it('hides the message of an error that is not an ApiError', () => {
    expect(getErrorText(new Error('SQLITE_FULL'))).toBe('Something went wrong, try again');
  });
});
