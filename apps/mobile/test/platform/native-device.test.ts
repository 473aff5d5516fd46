import { setImmediate as flushPromises } from 'node:timers/promises';
import { speak } from 'expo-speech';
import { createNativeDevice } from '../../src/platform/native/native-device';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

const device = createNativeDevice();

beforeEach(() => mockActiveTags.clear());

it('lets the screen sleep after the only caller releases it', async () => {
  const releaseScreen = device.keepScreenAwake();

  releaseScreen();
  await flushPromises();

  expect(mockActiveTags.size).toBe(0);
});

it('keeps the screen awake after one of two callers releases it', async () => {
  const releaseScreen = device.keepScreenAwake();
  device.keepScreenAwake();

  releaseScreen();
  await flushPromises();

  expect(mockActiveTags.size).toBe(1);
});

it('speaks outside the audio session that silent mode mutes', () => {
  device.speakText('Fold the paper.', jest.fn());

  expect(speak.mock.lastCall[1].useApplicationAudioSession).toBe(false);
});

it.each(['onDone', 'onStopped', 'onError'])('calls onEnd on %s', (callbackName) => {
  const onEnd = jest.fn();
  device.speakText('Fold the paper.', onEnd);

  speak.mock.lastCall[1][callbackName]();

  expect(onEnd).toHaveBeenCalledTimes(1);
});
