import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import { Tinypool } from 'tinypool';

import { RecognizerBusyError } from './recognizer';

const typeScriptLoaderUrl = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));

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

  constructor({ workerUrl, maxTaskCount, environment }: WorkerQueueOptions) {
    this.maxTaskCount = maxTaskCount;
    this.pool = new Tinypool({
      filename: workerUrl.href,
      runtime: 'child_process',
      serialization: 'advanced',
      execArgv: ['--import', typeScriptLoaderUrl.href],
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
      return await this.pool.run(task, { signal });
    } catch (error) {
      signal?.throwIfAborted();
      // An error thrown in the worker arrives as a plain object with name, message and stack.
      throw error instanceof Error ? error : Object.assign(new Error(), error);
    } finally {
      this.taskCount--;
    }
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
