import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import { Tinypool } from 'tinypool';

import { RecognizerBusyError } from './recognizer';

const TYPE_SCRIPT_LOADER_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));

interface WorkerQueueOptions {
  /** A module whose default export handles one task. */
  workerUrl: URL;
  /** The limit on unfinished tasks, the running one included. */
  maxTaskCount: number;
  /** The worker's whole environment: it inherits no variable from this process. */
  environment: Record<string, string>;
}

/**
 * Runs tasks one at a time in a child process, so that a crash in native code cannot end the
 * server. The process is replaced when it crashes and when its running task is aborted.
 */
export class WorkerQueue<Task, Result> {
  private readonly pool: Tinypool;
  private readonly maxTaskCount: number;
  private taskCount = 0;
  private isClosed = false;

  constructor({ workerUrl, maxTaskCount, environment }: WorkerQueueOptions) {
    this.maxTaskCount = maxTaskCount;
    this.pool = new Tinypool({
      filename: workerUrl.href,
      runtime: 'child_process',
      serialization: 'advanced',
      execArgv: ['--import', TYPE_SCRIPT_LOADER_URL.href],
      env: environment,
      minThreads: 1,
      maxThreads: 1,
    });
    // The pool emits `error` only for a worker without a task; otherwise the task rejects.
    this.pool.on('error', (error: Error) => process.emitWarning(error));
  }

  async runTask(task: Task, signal?: AbortSignal): Promise<Result> {
    if (this.taskCount >= this.maxTaskCount) {
      throw new RecognizerBusyError(`The queue is full: maxTaskCount is ${this.maxTaskCount}`);
    }
    this.taskCount++;
    try {
      return await this.submitTask(task, signal);
    } catch (error) {
      signal?.throwIfAborted();
      // An error thrown in the worker arrives as a plain object with name, message and stack.
      throw error instanceof Error ? error : Object.assign(new Error(), error);
    } finally {
      this.taskCount--;
    }
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.pool.destroy();
  }

  /**
   * When the result of an aborted task arrives after the abort, Tinypool assigns the next task to
   * the worker that it is terminating. That task never started, so it is submitted again.
   */
  private async submitTask(task: Task, signal?: AbortSignal): Promise<Result> {
    try {
      return await this.pool.run(task, { signal });
    } catch (error) {
      const isTerminated = error instanceof Error && error.message === 'Terminating worker thread';
      if (isTerminated && !this.isClosed) return this.submitTask(task, signal);
      throw error;
    }
  }
}
