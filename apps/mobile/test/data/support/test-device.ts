import { onTestFinished } from 'vitest';
import { SessionManager } from '../../../src/account/session-manager';
import type { Clock } from '../../../src/platform/services';
import { createId, type PartInput } from '../../../src/storage';
import { FakeNetwork } from '../../fakes/fake-network';
import { MemoryDatabases } from '../../fakes/memory-databases';
import { MemoryImageStores } from '../../fakes/memory-image-stores';
import { MemorySecureStore } from '../../fakes/memory-secure-store';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const YEAR_MS = 365 * DAY_MS;

export function buildPartInput(overrides: Partial<PartInput> = {}): PartInput {
  return {
    id: createId(),
    name: 'bottle cap',
    category: 'household',
    quantity: 1,
    condition: 'good',
    source: 'manual',
    ...overrides,
  };
}

export function buildPartInputs(partCount: number) {
  return Array.from({ length: partCount }, () => buildPartInput());
}

/** One phone's data layer, without React. Unlike the app, it does not sync at launch. */
export class TestDevice {
  readonly network = new FakeNetwork();
  readonly databases = new MemoryDatabases();
  readonly imageStores = new MemoryImageStores();
  readonly secureStore = new MemorySecureStore();
  /** The device's time minus the server's time. */
  clockSkewMs = 0;
  /** Takes effect at the next `restartApp`. */
  responseTimeoutMs: number | undefined;
  manager: SessionManager;

  constructor(private readonly server: { url: string; clock: Clock }) {
    this.manager = this.createManager();
    onTestFinished(() => this.manager.suspendSession());
  }

  get account() {
    const account = this.manager.findAccount();
    if (!account) throw new Error('the device is not signed in');
    return account;
  }

  get store() {
    return this.account.store;
  }

  getSyncStatus() {
    return this.account.sync.getStatus();
  }

  getPart(id: string) {
    const part = this.store.findPart(id);
    if (!part) throw new Error(`the device has no part ${id}`);
    return part;
  }

  addPart(overrides: Partial<PartInput> = {}) {
    const input = buildPartInput(overrides);
    this.store.savePart(input);
    return this.getPart(input.id);
  }

  /** Goes online and runs one pass. */
  async syncNow() {
    this.network.setOnline(true);
    await this.account.sync.syncNow();
  }

  async restartApp() {
    await this.manager.suspendSession();
    this.manager = this.createManager();
    await this.manager.restoreSession();
  }

  private createManager() {
    return new SessionManager({
      apiUrl: this.server.url,
      fetch: this.network.fetch,
      responseTimeoutMs: this.responseTimeoutMs,
      clock: { now: () => new Date(this.server.clock.now().getTime() + this.clockSkewMs) },
      databases: this.databases,
      imageStores: this.imageStores,
      secureStore: this.secureStore,
    });
  }
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.syncNow();
}
