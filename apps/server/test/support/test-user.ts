import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Project, SyncResponse, UploadKind, VerifyCodeResponse } from '@kids-stem/domain';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { updateProfile, type ProfileUpdate } from '../../src/profile/profile-repository';
import { createImage } from './images';
import { generateEmail, receiveCode, verifyCode } from './sign-in-requests';
import type { TestApp } from './test-app';

/** Fails with the response's body unless its status is 200. */
export function readSuccessBody<Body>(response: LightMyRequestResponse): Body {
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}

/** An API client with one session. */
export class TestUser {
  constructor(
    private readonly server: TestApp,
    readonly id: string,
    readonly email: string,
    readonly token: string,
  ) {}

  /** Returns a client with the same session for another instance. */
  connectTo(server: TestApp): TestUser {
    return new TestUser(server, this.id, this.email, this.token);
  }

  sendRequest(
    method: InjectOptions['method'],
    url: string,
    payload?: InjectOptions['payload'],
    contentType = Buffer.isBuffer(payload) ? 'image/jpeg' : undefined,
  ): Promise<LightMyRequestResponse> {
    const headers = {
      authorization: `Bearer ${this.token}`,
      ...(contentType && { 'content-type': contentType }),
    };
    return this.server.app.inject({ method, url, payload, headers });
  }

  /** Returns the image key. */
  async uploadPhoto(kind: UploadKind, photo?: Buffer): Promise<string> {
    const bytes = photo ?? (await createImage().jpeg().toBuffer());
    const response = await this.sendRequest('PUT', `/v1/upload/${kind}/${randomUUID()}`, bytes);
    return readSuccessBody<{ imageKey: string }>(response).imageKey;
  }

  async signUrl(imageKey: string): Promise<string> {
    const response = await this.sendRequest('POST', '/v1/media/sign-url', { imageKey });
    return readSuccessBody<{ url: string }>(response).url;
  }

  /** Uploads a photo and analyzes it. */
  async scanPhoto(id: string = randomUUID()): Promise<LightMyRequestResponse> {
    const imageKey = await this.uploadPhoto('scan');
    return this.sendRequest('POST', '/v1/analyze-scan', { id, imageKey });
  }

  async getScanCount(): Promise<number> {
    const response = await this.sendRequest('GET', '/v1/profile');
    return readSuccessBody<{ scansThisMonth: number }>(response).scansThisMonth;
  }

  async saveProject(catalogProjectId = 'cup-tower'): Promise<Project> {
    const body = { catalogProjectId, materials: [] };
    return readSuccessBody(await this.sendRequest('PUT', `/v1/projects/${randomUUID()}`, body));
  }

  async syncChanges(
    changes: { parts?: unknown[]; activeProjects?: unknown[] } = {},
    cursor = 0,
  ): Promise<SyncResponse> {
    return readSuccessBody(await this.sendRequest('POST', '/v1/sync', { cursor, changes }));
  }
}

/** Signs in through the API, with a new address by default, and then applies `profileUpdate`. */
export async function signInUser(
  server: TestApp,
  { email = generateEmail(), ...profileUpdate }: { email?: string } & ProfileUpdate = {},
): Promise<TestUser> {
  const response = await verifyCode(server, email, await receiveCode(server, email));
  const { token, profile } = readSuccessBody<VerifyCodeResponse>(response);
  if (Object.keys(profileUpdate).length > 0) {
    await updateProfile(server.database, profile.id, profileUpdate);
  }
  return new TestUser(server, profile.id, email, token);
}
