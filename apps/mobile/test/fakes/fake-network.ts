import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@kids-stem/domain';
import type { NetworkMonitor } from '../../src/platform/network-monitor';
import { Emitter } from '../../src/storage/emitter';

export interface RecordedRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  /** The parsed JSON, the bytes of an upload, or undefined. */
  body: unknown;
}

/** `forwardRequest` sends the request to the real server. */
type RequestHandler = (
  forwardRequest: () => Promise<Response>,
  request: RecordedRequest,
) => Promise<Response> | Response;

interface Interceptor {
  pathPrefix: string;
  handleRequest: RequestHandler;
}

/** A device's connection: the NetworkMonitor, and a `fetch` that injects faults. */
export class FakeNetwork implements NetworkMonitor {
  /** Every request that the app sent while online, oldest first. */
  readonly requests: RecordedRequest[] = [];
  private readonly changes = new Emitter();
  private interceptors: Interceptor[] = [];
  private isConnected = true;

  readonly isOnline = () => this.isConnected;
  readonly subscribe = this.changes.subscribe;
  readonly refresh = () => Promise.resolve();

  readonly fetch: typeof fetch = async (url, options = {}) => {
    if (!this.isConnected) throw new TypeError('Network request failed');
    if (options.signal?.aborted) throw createAbortError();
    const request = {
      method: options.method ?? 'GET',
      path: new URL(String(url)).pathname,
      headers: { ...(options.headers as Record<string, string>) },
      body: typeof options.body === 'string' ? JSON.parse(options.body) : options.body,
    };
    this.requests.push(request);

    const forwardRequest = () => fetch(url, options);
    const interceptor = this.interceptors.find(({ pathPrefix }) =>
      request.path.startsWith(pathPrefix),
    );
    if (!interceptor) return forwardRequest();
    return Promise.race([
      interceptor.handleRequest(forwardRequest, request),
      rejectOnAbort(options.signal),
    ]);
  };

  /** Simulates airplane mode: requests fail, and subscribers get an event. */
  setOnline(isOnline: boolean) {
    if (isOnline === this.isConnected) return;
    this.isConnected = isOnline;
    this.changes.notifyListeners();
  }

  findRequests(pathPrefix: string) {
    return this.requests.filter(({ path }) => path.startsWith(pathPrefix));
  }

  /** The newest matching interceptor handles a request. Returns the function that removes it. */
  interceptRequests(pathPrefix: string, handleRequest: RequestHandler) {
    const interceptor = { pathPrefix, handleRequest };
    this.interceptors.unshift(interceptor);
    return () => {
      this.interceptors = this.interceptors.filter((other) => other !== interceptor);
    };
  }

  /** Requests hang until the client aborts them, also after the returned function is called. */
  stallRequests(pathPrefix = '/') {
    return this.interceptRequests(pathPrefix, () => new Promise(() => undefined));
  }

  /** Requests wait, and reach the server when the returned function is called. */
  deferRequests(pathPrefix = '/') {
    const releases = new Emitter();
    const removeInterceptor = this.interceptRequests(pathPrefix, async (forwardRequest) => {
      await new Promise<void>((resolve) => releases.subscribe(resolve));
      return forwardRequest();
    });
    return () => {
      removeInterceptor();
      releases.notifyListeners();
    };
  }

  /** The server handles the next matching request, and the client gets a network error. */
  dropNextResponse(pathPrefix = '/') {
    const removeInterceptor = this.interceptRequests(pathPrefix, async (forwardRequest) => {
      removeInterceptor();
      await (await forwardRequest()).arrayBuffer();
      throw new TypeError('Network request failed');
    });
    return removeInterceptor;
  }

  /** Answers with an API error, without reaching the server, until the returned function is called. */
  failRequests(pathPrefix: string, code: ErrorCode) {
    const body = JSON.stringify({ code, message: 'injected by FakeNetwork' });
    return this.interceptRequests(
      pathPrefix,
      () => new Response(body, { status: HTTP_STATUS_BY_ERROR_CODE[code] }),
    );
  }
}

function createAbortError() {
  return Object.assign(new Error('The operation was aborted'), { name: 'AbortError' });
}

function rejectOnAbort(signal: AbortSignal | null | undefined) {
  return new Promise<never>((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(createAbortError()));
  });
}
