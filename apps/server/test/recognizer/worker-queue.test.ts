import { once } from 'node:events';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { RecognizerBusyError } from '../../src/recognizer/recognizer';
import { WorkerQueue } from '../../src/recognizer/worker-queue';
import type { ScriptedTask } from './support/scripted-worker';

let queue: WorkerQueue<ScriptedTask, number>;
let firstWorkerId: number;

beforeEach(async () => {
  queue = new WorkerQueue({
    workerUrl: new URL('./support/scripted-worker.ts', import.meta.url),
    maxTaskCount: 2,
    environment: {},
  });
  firstWorkerId = await queue.runTask('get-process-id');
});

afterEach(() => queue.close());

function isProcessRunning(processId: number) {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

test('runs a task in another process', () => {
  expect(firstWorkerId).not.toBe(process.pid);
});

test('rejects with RecognizerBusyError when maxTaskCount tasks are unfinished', async () => {
  const acceptedTasks = [queue.runTask('get-process-id'), queue.runTask('get-process-id')];

  await expect(queue.runTask('get-process-id')).rejects.toBeInstanceOf(RecognizerBusyError);
  expect(await Promise.all(acceptedTasks)).toEqual([firstWorkerId, firstWorkerId]);
});

test('rejects with the abort reason', async () => {
  const controller = new AbortController();
  const reason = new Error('The client disconnected');
  const task = queue.runTask('block', controller.signal);

  controller.abort(reason);

  await expect(task).rejects.toBe(reason);
});

test('ends the worker of an aborted task and runs the next task in a new one', async () => {
  const controller = new AbortController();
  const blockedTask = queue.runTask('block', controller.signal);
  const nextTask = queue.runTask('get-process-id');

  controller.abort();

  await expect(blockedTask).rejects.toThrow();
  expect(await nextTask).not.toBe(firstWorkerId);
  await expect.poll(() => isProcessRunning(firstWorkerId)).toBe(false);
});

test('runs the next task when the result of an aborted task arrives after the abort', async () => {
  const controller = new AbortController();
  const abortedTask = queue.runTask('finish-on-sigterm', controller.signal);
  const nextTask = queue.runTask('get-process-id');
  await once(process, 'SIGUSR2');

  controller.abort();

  await expect(abortedTask).rejects.toThrow();
  expect(await nextTask).not.toBe(firstWorkerId);
});

test('keeps the worker when a waiting task is aborted', async () => {
  const controller = new AbortController();
  const runningTask = queue.runTask('get-process-id');
  const waitingTask = queue.runTask('crash', controller.signal);

  controller.abort();

  await Promise.allSettled([runningTask, waitingTask]);
  expect(await queue.runTask('get-process-id')).toBe(firstWorkerId);
});

test('replaces a worker that crashes during a task', async () => {
  const crashingTask = queue.runTask('crash');
  const nextTask = queue.runTask('get-process-id');

  await expect(crashingTask).rejects.toThrow('exited unexpectedly');
  expect(await nextTask).not.toBe(firstWorkerId);
});

test('replaces a worker that crashes while idle', async () => {
  process.kill(firstWorkerId, 'SIGKILL');
  await once(process, 'warning');

  expect(await queue.runTask('get-process-id')).not.toBe(firstWorkerId);
});

test('rejects with an Error that has the message thrown in the worker', async () => {
  await expect(queue.runTask('throw')).rejects.toSatisfy(
    (error) => error instanceof Error && error.message === 'The scripted task failed',
  );
});

test('ends the worker on close', async () => {
  await queue.close();

  expect(isProcessRunning(firstWorkerId)).toBe(false);
});

test('rejects an unfinished task on close', async () => {
  const blockedTask = queue.runTask('block');

  const [taskResult] = await Promise.allSettled([blockedTask, queue.close()]);

  expect(taskResult.status).toBe('rejected');
});
