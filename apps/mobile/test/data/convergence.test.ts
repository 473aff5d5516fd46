import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { expectServerPhoto } from './support/photos';
import {
  clockSkewArbitrary,
  operationArbitrary,
  SyncSimulation,
  type Operation,
} from './support/sync-simulation';
import { syncInOrder, type TestDevice } from './support/test-device';
import { setUpTestServer, startProject } from './support/test-server';

const server = setUpTestServer();

const SEED = 20_270_109;
const OPERATION_COUNT = { maxLength: 40, size: 'max' } as const;
const TIMEOUT_MS = 120_000;

/** Runs `operations` a second apart, syncs both devices, and checks convergence and `assertResult`. */
async function runSimulation(
  clockSkewsMs: number[],
  operations: Operation[],
  assertResult: (simulation: SyncSimulation) => void,
) {
  const devices = await server.signInTwoDevices();
  devices.forEach((device, index) => (device.clockSkewMs = clockSkewsMs[index]));
  const { activeProjectId } = await startProject(devices[0]);
  await syncInOrder(...devices);
  const simulation = new SyncSimulation(devices, activeProjectId);

  for (const operation of operations) {
    server.advanceClock(1000);
    await simulation.applyOperation(operation);
  }
  await syncInOrder(...devices, devices[0]);

  await expectConvergence(devices);
  assertResult(simulation);
  for (const { manager } of devices) await manager.suspendSession();
}

/** Each device shows exactly the server's rows, and the server has every photo of those rows. */
async function expectConvergence(devices: TestDevice[]) {
  const changes = { parts: [], activeProjects: [] };
  const { parts, activeProjects } = await devices[0].account.api.syncChanges({
    cursor: 0,
    changes,
  });
  const expectedRows = [...parts, ...activeProjects].filter(({ deletedAt }) => deletedAt === null);

  for (const device of devices) {
    const rows = [...device.store.listParts(), ...device.store.listActiveProjects()];
    expect(new Set(rows)).toEqual(new Set(expectedRows));
    expect(device.getSyncStatus().unsyncedCount).toBe(0);
  }
  for (const { photoKey } of expectedRows) {
    if (photoKey) await expectServerPhoto(devices[0], photoKey);
  }
}

/** Each part ends as an edit that no later edit was based on, with the photo that the edit added. */
function expectNoLostEdit({ devices: [{ store }], partIds, partEdits }: SyncSimulation) {
  for (const partId of partIds) {
    const candidateEdits = partEdits.filter((edit) => edit.partId === partId && !edit.isSuperseded);
    if (candidateEdits.length === 0) continue;
    const part = store.findPart(partId);
    const winningEdit = candidateEdits.find(({ quantity }) => quantity === part?.quantity);
    expect(winningEdit).toBeDefined();
    if (winningEdit?.photoKey) expect(part?.photoKey).toBe(winningEdit.photoKey);
  }
}

/** The note and the photo may be from different edits: a stale edit keeps a replacement photo. */
function expectNoLostCompletion({ devices: [{ store }], completions }: SyncSimulation) {
  if (completions.length === 0) return;
  const [{ status, note, photoKey }] = store.listActiveProjects();
  expect(status).toBe('completed');
  expect(completions.map((completion) => completion.note)).toContain(note);
  expect(completions.map((completion) => completion.photoKey)).toContain(photoKey);
}

it(
  'converges without losing an edit under arbitrary clock changes',
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(fc.array(operationArbitrary, OPERATION_COUNT), (operations) =>
      runSimulation([0, 0], operations, (simulation) => {
        expectNoLostEdit(simulation);
        expectNoLostCompletion(simulation);
      }),
    );

    await fc.assert(property, { seed: SEED, numRuns: 30 });
  },
);

it(
  'converges on the latest edit when each clock has a constant skew',
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(
      fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
      fc.array(
        operationArbitrary.filter(({ action }) => action !== 'changeClock'),
        OPERATION_COUNT,
      ),
      (clockSkewsMs, operations) =>
        runSimulation(clockSkewsMs, operations, ({ devices: [{ store }], partIds, partEdits }) => {
          for (const partId of partIds) {
            const latestEdit = partEdits.findLast((edit) => edit.partId === partId);
            expect(store.findPart(partId)?.quantity).toBe(latestEdit?.quantity);
          }
        }),
    );

    await fc.assert(property, { seed: SEED, numRuns: 15 });
  },
);
