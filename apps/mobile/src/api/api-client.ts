import {
  analyzeScanResponseSchema,
  catalogProjectResponseSchema,
  matchProjectsResponseSchema,
  MAX_UPLOAD_BYTES,
  profileSchema,
  projectSchema,
  signUrlResponseSchema,
  syncResponseSchema,
  toyRescueListSchema,
  toyRescueSchema,
  uploadResponseSchema,
  type AnalyzeScanRequest,
  type AnalyzeScanResponse,
  type CatalogProjectResponse,
  type MatchProjectsRequest,
  type MatchProjectsResponse,
  type Profile,
  type Project,
  type RescueToyRequest,
  type SaveProjectRequest,
  type SyncRequest,
  type SyncResponse,
  type ToyRescue,
  type UpdateToyRescueRequest,
  type UploadKind,
  type VerifyPurchaseRequest,
} from '@kids-stem/domain';
import { ApiError, hasErrorCode } from './api-error';
import {
  createJsonReader,
  encodeJson,
  readImageBytes,
  readNoContent,
  sendRequest,
  TRANSFER_TIMEOUT_MS,
  type BodyReader,
  type HttpRequest,
  type Transport,
} from './send-request';

// Exceeds the server's 30 s recognizer timeout, so that the server's error code arrives first.
const SLOW_RESPONSE_TIMEOUT_MS = 40_000;

interface ImageUpload {
  kind: UploadKind;
  id: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The endpoints that need a session. */
export class ApiClient {
  constructor(
    private readonly transport: Transport,
    private readonly token: string,
    private readonly onUnauthorized: () => void,
  ) {}

  deleteSession(): Promise<void> {
    return this.sendAuthorized('/v1/session', { method: 'DELETE' }, readNoContent);
  }

  getProfile(signal?: AbortSignal): Promise<Profile> {
    return this.sendAuthorized(
      '/v1/profile',
      { method: 'GET', signal },
      createJsonReader(profileSchema),
    );
  }

  deleteProfile(): Promise<void> {
    return this.sendAuthorized(
      '/v1/profile',
      { method: 'DELETE', responseTimeoutMs: SLOW_RESPONSE_TIMEOUT_MS },
      readNoContent,
    );
  }

  async uploadImage(
    { kind, id, bytes }: ImageUpload,
    signal?: AbortSignal,
  ): Promise<{ imageKey: string }> {
    // The server closes the connection on an oversized body, which would read as network_error.
    if (bytes.length > MAX_UPLOAD_BYTES) {
      const message = `bytes.length must be at most ${MAX_UPLOAD_BYTES}, received ${bytes.length}`;
      throw new ApiError('image_too_large', message);
    }
    const headers = { 'Content-Type': 'image/jpeg' };
    return this.sendAuthorized(
      `/v1/upload/${kind}/${id}`,
      { method: 'PUT', headers, body: bytes, responseTimeoutMs: TRANSFER_TIMEOUT_MS, signal },
      createJsonReader(uploadResponseSchema),
    );
  }

  signUrl(imageKey: string, signal?: AbortSignal): Promise<{ url: string }> {
    return this.sendAuthorized(
      '/v1/media/sign-url',
      { method: 'POST', ...encodeJson({ imageKey }), signal },
      createJsonReader(signUrlResponseSchema),
    );
  }

  getPublicImageUrl(imageKey: string): string {
    return `${this.transport.apiUrl}/v1/media/${imageKey}`;
  }

  /** Sends no session token: `url` is public or signed. */
  downloadImage(url: string, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
    return sendRequest(this.transport, { method: 'GET', url, signal }, readImageBytes);
  }

  analyzeScan(request: AnalyzeScanRequest, signal?: AbortSignal): Promise<AnalyzeScanResponse> {
    return this.sendAuthorized(
      '/v1/analyze-scan',
      {
        method: 'POST',
        ...encodeJson(request),
        responseTimeoutMs: SLOW_RESPONSE_TIMEOUT_MS,
        signal,
      },
      createJsonReader(analyzeScanResponseSchema),
    );
  }

  matchProjects(
    request: MatchProjectsRequest,
    signal?: AbortSignal,
  ): Promise<MatchProjectsResponse> {
    return this.sendAuthorized(
      '/v1/match-projects',
      { method: 'POST', ...encodeJson(request), signal },
      createJsonReader(matchProjectsResponseSchema),
    );
  }

  getCatalogProject(id: string, signal?: AbortSignal): Promise<CatalogProjectResponse> {
    return this.sendAuthorized(
      `/v1/catalog/projects/${encodeURIComponent(id)}`,
      { method: 'GET', signal },
      createJsonReader(catalogProjectResponseSchema),
    );
  }

  /** A repeated `id` returns the stored Project, with the current plan applied. */
  saveProject(id: string, request: SaveProjectRequest, signal?: AbortSignal): Promise<Project> {
    return this.sendAuthorized(
      `/v1/projects/${encodeURIComponent(id)}`,
      { method: 'PUT', ...encodeJson(request), signal },
      createJsonReader(projectSchema),
    );
  }

  syncChanges(request: SyncRequest, signal?: AbortSignal): Promise<SyncResponse> {
    return this.sendAuthorized(
      '/v1/sync',
      { method: 'POST', ...encodeJson(request), signal },
      createJsonReader(syncResponseSchema),
    );
  }

  rescueToy(request: RescueToyRequest, signal?: AbortSignal): Promise<ToyRescue> {
    return this.sendAuthorized(
      '/v1/rescue-toy',
      { method: 'POST', ...encodeJson(request), signal },
      createJsonReader(toyRescueSchema),
    );
  }

  listToyRescues(signal?: AbortSignal): Promise<ToyRescue[]> {
    return this.sendAuthorized(
      '/v1/toy-rescues',
      { method: 'GET', signal },
      createJsonReader(toyRescueListSchema),
    );
  }

  updateToyRescue(
    id: string,
    request: UpdateToyRescueRequest,
    signal?: AbortSignal,
  ): Promise<ToyRescue> {
    return this.sendAuthorized(
      `/v1/toy-rescues/${encodeURIComponent(id)}`,
      { method: 'PATCH', ...encodeJson(request), signal },
      createJsonReader(toyRescueSchema),
    );
  }

  verifyPurchase(request: VerifyPurchaseRequest, signal?: AbortSignal): Promise<Profile> {
    return this.sendAuthorized(
      '/v1/verify-purchase',
      {
        method: 'POST',
        ...encodeJson(request),
        responseTimeoutMs: SLOW_RESPONSE_TIMEOUT_MS,
        signal,
      },
      createJsonReader(profileSchema),
    );
  }

  private async sendAuthorized<Body>(
    path: string,
    request: Omit<HttpRequest, 'url'>,
    readBody: BodyReader<Body>,
  ): Promise<Body> {
    const url = `${this.transport.apiUrl}${path}`;
    const headers = { ...request.headers, Authorization: `Bearer ${this.token}` };
    try {
      return await sendRequest(this.transport, { ...request, url, headers }, readBody);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) this.onUnauthorized();
      throw error;
    }
  }
}
