import type { App } from './http/create-server';

interface Job {
  name: string;
  intervalMs: number;
  run(): Promise<void>;
}

/** Runs `job` when `app` starts listening and at every interval until it closes. */
export function scheduleJob(app: App, job: Job): void {
  let timer: NodeJS.Timeout | undefined;
  let lastRun = Promise.resolve();

  function enqueueRun(): void {
    lastRun = lastRun
      .then(() => job.run())
      .catch((error: unknown) => app.log.error({ err: error }, `the ${job.name} job failed`));
  }

  app.addHook('onListen', async () => {
    enqueueRun();
    timer = setInterval(enqueueRun, job.intervalMs);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await lastRun;
  });
}
