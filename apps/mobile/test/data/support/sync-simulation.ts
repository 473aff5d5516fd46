import type { Part } from '@kids-stem/domain';
import * as fc from 'fast-check';
import { storePhoto } from './photos';
import { buildPartInput, MINUTE_MS, YEAR_MS, type TestDevice } from './test-device';

export const clockSkewArbitrary = fc.constantFrom(
  0,
  4 * MINUTE_MS,
  -4 * MINUTE_MS,
  YEAR_MS,
  -YEAR_MS,
);

const ACTIONS = [
  'savePart',
  'savePartWithPhoto',
  'deletePart',
  'undoDeletion',
  'tickStep',
  'completeProject',
  'sync',
  'syncWithDroppedResponse',
  'restartApp',
  'changeClock',
] as const;

export const operationArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  deviceIndex: fc.nat(1),
  partIndex: fc.nat(1),
  /** For `syncWithDroppedResponse`: the index of the request whose response is lost. */
  requestIndex: fc.nat(2),
  clockSkewMs: clockSkewArbitrary,
});
export type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export interface PartEdit {
  partId: string;
  /** Unique to this edit. Undefined for a deletion. */
  quantity: number | undefined;
  /** The photo that this edit added. */
  photoKey?: string;
  /** True once a device has edited the result of this edit. */
  isSuperseded: boolean;
}

/** Applies operations to two devices, which are online only while they sync, and records the edits. */
export class SyncSimulation {
  /** Oldest first. */
  readonly partEdits: PartEdit[] = [];
  readonly completions: { status: 'completed'; note: string; photoKey: string }[] = [];
  readonly partIds = [buildPartInput().id, buildPartInput().id];
  private readonly deletedPartsByDevice = new Map<TestDevice, Part>();

  constructor(
    readonly devices: TestDevice[],
    readonly activeProjectId: string,
  ) {
    for (const { network } of devices) network.setOnline(false);
  }

  async applyOperation({ action, deviceIndex, partIndex, requestIndex, clockSkewMs }: Operation) {
    const device = this.devices[deviceIndex];
    const partId = this.partIds[partIndex];
    switch (action) {
      case 'savePart':
        return this.savePart(device, partId);
      case 'savePartWithPhoto':
        return this.savePart(device, partId, await storePhoto(device, 'part'));
      case 'deletePart':
        return this.deletePart(device, partId);
      case 'undoDeletion':
        return this.undoDeletion(device);
      case 'tickStep':
        return device.store.updateActiveProject(this.activeProjectId, { currentStep: 1 });
      case 'completeProject':
        return this.completeProject(device);
      case 'sync':
        return this.syncDevice(device);
      case 'syncWithDroppedResponse':
        return this.syncDevice(device, requestIndex);
      case 'restartApp':
        this.deletedPartsByDevice.delete(device);
        return device.restartApp();
      case 'changeClock':
        device.clockSkewMs = clockSkewMs;
    }
  }

  private savePart(device: TestDevice, partId: string, photoKey?: string) {
    const quantity = this.partEdits.length + 1;
    this.recordEdit(device, { partId, quantity, photoKey });
    device.store.savePart(buildPartInput({ id: partId, quantity, photoKey }));
  }

  private deletePart(device: TestDevice, partId: string) {
    const part = device.store.findPart(partId);
    if (!part) return;
    this.recordEdit(device, { partId, quantity: undefined });
    device.store.deletePart(partId);
    this.deletedPartsByDevice.set(device, part);
  }

  private undoDeletion(device: TestDevice) {
    const part = this.deletedPartsByDevice.get(device);
    if (!part) return;
    const quantity = this.partEdits.length + 1;
    this.recordEdit(device, { partId: part.id, quantity });
    device.store.restorePart({ ...part, quantity });
  }

  private recordEdit(device: TestDevice, edit: Omit<PartEdit, 'isSuperseded'>) {
    const visiblePart = device.store.findPart(edit.partId);
    const visibleEdit =
      visiblePart && this.partEdits.find(({ quantity }) => quantity === visiblePart.quantity);
    if (visibleEdit) visibleEdit.isSuperseded = true;
    this.partEdits.push({ ...edit, isSuperseded: false });
  }

  private async completeProject(device: TestDevice) {
    const photoKey = await storePhoto(device, 'completion');
    const completion = {
      status: 'completed',
      note: `note ${this.completions.length}`,
      photoKey,
    } as const;
    this.completions.push(completion);
    device.store.updateActiveProject(this.activeProjectId, completion);
  }

  private async syncDevice(device: TestDevice, droppedRequestIndex?: number) {
    let requestCount = 0;
    const removeInterceptor = device.network.interceptRequests(
      '/',
      async (forwardRequest, { path }) => {
        // Background downloads are not counted, since their order is not deterministic.
        const isDropped = !path.startsWith('/v1/media') && requestCount++ === droppedRequestIndex;
        const response = await forwardRequest();
        if (!isDropped) return response;
        await response.arrayBuffer();
        throw new TypeError('Network request failed');
      },
    );
    await device.syncNow();
    device.network.setOnline(false);
    removeInterceptor();
  }
}
