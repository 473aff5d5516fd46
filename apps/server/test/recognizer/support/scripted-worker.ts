import { once } from 'node:events';

export type ScriptedTask = 'get-process-id' | 'block' | 'crash' | 'throw' | 'finish-on-sigterm';

/** Sends SIGUSR2 to the parent process once the SIGTERM listener is registered. */
function waitForSigterm() {
  const sigterm = once(process, 'SIGTERM');
  process.kill(process.ppid, 'SIGUSR2');
  return sigterm;
}

export default async function runScriptedTask(task: ScriptedTask) {
  if (task === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (task === 'crash') process.kill(process.pid, 'SIGKILL');
  if (task === 'throw') throw new Error('The scripted task failed');
  if (task === 'finish-on-sigterm') await waitForSigterm();
  return process.pid;
}
