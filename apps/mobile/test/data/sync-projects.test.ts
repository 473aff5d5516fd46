import { expect, it } from 'vitest';
import { expectServerPhoto, storePhoto } from './support/photos';
import { MINUTE_MS, syncInOrder, type TestDevice } from './support/test-device';
import { buildStartInput, setUpTestServer, startProject } from './support/test-server';

const server = setUpTestServer();

function hasAllStepImages({ store, account }: TestDevice, projectId: string) {
  return store
    .findProject(projectId)
    ?.steps.every(({ imageKey }) => imageKey && account.images.findUri(imageKey));
}

it('creates one ActiveProject when a project is started three times at once', async () => {
  const [device, otherDevice] = await server.signInTwoDevices();
  const input = buildStartInput();

  await Promise.all([input, input, input].map(device.account.startProject));
  await syncInOrder(device, otherDevice);

  expect(otherDevice.store.listActiveProjects()).toMatchObject([{ id: input.activeProjectId }]);
});

it('creates no ActiveProject when the project cannot be fetched', async () => {
  const device = await server.signInDevice();
  device.network.setOnline(false);

  await expect(startProject(device)).rejects.toMatchObject({ code: 'network_error' });

  expect(device.store.listActiveProjects()).toEqual([]);
});

it('delivers the Project with its ActiveProject', async () => {
  const [device, otherDevice] = await server.signInTwoDevices();
  const { projectId } = await startProject(device);

  await syncInOrder(device, otherDevice);

  expect(otherDevice.store.findProject(projectId)).toMatchObject({ title: 'Cup Tower' });
});

it('keeps the guide, its pictures and the current step after an offline restart', async () => {
  const device = await server.signInDevice({ isPro: true });
  const { activeProjectId, projectId } = await startProject(device);
  await expect.poll(() => hasAllStepImages(device, projectId)).toBe(true);
  device.network.setOnline(false);
  device.store.updateActiveProject(activeProjectId, { currentStep: 3 });

  await device.restartApp();

  expect(device.store.findActiveProject(activeProjectId)?.currentStep).toBe(3);
  expect(hasAllStepImages(device, projectId)).toBe(true);
});

it('keeps the identity of the Project when a ticked step syncs', async () => {
  const device = await server.signInDevice({ isPro: true });
  const { activeProjectId, projectId } = await startProject(device);
  const project = device.store.findProject(projectId);
  server.advanceClock(MINUTE_MS);

  device.store.updateActiveProject(activeProjectId, { currentStep: 1 });
  await device.syncNow();

  expect(device.store.findProject(projectId)).toBe(project);
});

it('gives a started guide its pictures after an upgrade', async () => {
  const device = await server.signInDevice();
  const { projectId } = await startProject(device);
  await device.syncNow();
  expect(hasAllStepImages(device, projectId)).toBe(false);

  await server.upgradeAccount(device);

  await expect.poll(() => hasAllStepImages(device, projectId)).toBe(true);
});

it('ignores an edit that would make a completed project active', async () => {
  const device = await server.signInDevice();
  const { activeProjectId } = await startProject(device);
  device.store.updateActiveProject(activeProjectId, { status: 'completed' });

  device.store.updateActiveProject(activeProjectId, { status: 'active' });

  expect(device.store.findActiveProject(activeProjectId)).toMatchObject({
    status: 'completed',
    completedAt: server.clock.now().toISOString(),
  });
});

it.each([
  { action: 'ticks a step', changes: { currentStep: 1 }, isStaleDeviceFirst: false },
  { action: 'ticks a step and syncs first', changes: { currentStep: 1 }, isStaleDeviceFirst: true },
  { action: 'completes it too', changes: { status: 'completed' }, isStaleDeviceFirst: false },
  {
    action: 'completes it and syncs first',
    changes: { status: 'completed' },
    isStaleDeviceFirst: true,
  },
] as const)(
  "keeps a completed project's photo and note when a stale device $action",
  async ({ changes, isStaleDeviceFirst }) => {
    const [device, staleDevice] = await server.signInTwoDevices();
    const { activeProjectId } = await startProject(device);
    await syncInOrder(device, staleDevice);
    const photoKey = await storePhoto(device, 'completion');
    const completion = { status: 'completed', photoKey, note: 'It rolled 3 m!' } as const;
    for (const { network } of [device, staleDevice]) network.setOnline(false);
    device.store.updateActiveProject(activeProjectId, completion);
    server.advanceClock(MINUTE_MS);
    staleDevice.store.updateActiveProject(activeProjectId, changes);

    if (isStaleDeviceFirst) await staleDevice.syncNow();
    await syncInOrder(device, staleDevice, device);

    expect(device.store.listActiveProjects()).toMatchObject([completion]);
    expect(staleDevice.store.listActiveProjects()).toMatchObject([completion]);
    await expectServerPhoto(staleDevice, photoKey);
  },
);
