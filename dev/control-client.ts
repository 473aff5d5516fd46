import type { Plan, RecognizedItem } from '@kids-stem/domain';

type RecognizerBehavior = 'sample' | 'empty' | 'dark' | 'blurred' | 'timeout' | 'busy';

/** Calls the development control server, for the preview's side panel and for tests. */
export class ControlClient {
  constructor(private readonly controlUrl: string) {}

  async getStatus(): Promise<{ recognizer: 'onnx' | 'fake' }> {
    return (await this.sendRequest('/status')).json();
  }

  /** Without `email`, returns the latest mail to any address. */
  async getLatestMail(email?: string): Promise<{ email: string | null; code: string | null }> {
    const query = email === undefined ? '' : `?email=${encodeURIComponent(email)}`;
    return (await this.sendRequest(`/sign-in-code${query}`)).json();
  }

  setPlan(email: string, plan: Plan, planExpiresAt?: string): Promise<void> {
    return this.putJson('/plan', { email, plan, planExpiresAt });
  }

  setScanCount(email: string, scansThisMonth: number): Promise<void> {
    return this.putJson('/scan-count', { email, scansThisMonth });
  }

  setRecognizer(behavior: RecognizerBehavior, items?: Partial<RecognizedItem>[]): Promise<void> {
    return this.putJson('/recognizer', { behavior, items });
  }

  private async putJson(path: string, body: object): Promise<void> {
    const headers = { 'Content-Type': 'application/json' };
    await this.sendRequest(path, { method: 'PUT', headers, body: JSON.stringify(body) });
  }

  private async sendRequest(path: string, options?: RequestInit): Promise<Response> {
    const response = await fetch(`${this.controlUrl}${path}`, options);
    if (!response.ok) throw new Error(`${path} responded with status ${response.status}`);
    return response;
  }
}
