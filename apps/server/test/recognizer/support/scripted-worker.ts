export type ScriptedTask = 'get-process-id' | 'block' | 'crash' | 'throw';

export default function runScriptedTask(task: ScriptedTask) {
  if (task === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (task === 'crash') process.kill(process.pid, 'SIGKILL');
  if (task === 'throw') throw new Error('The scripted task failed');
  return process.pid;
}
