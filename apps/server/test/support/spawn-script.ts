import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export interface RunningScript {
  firstLine: string;
  /** Sends `signal` and resolves with the exit code. */
  terminateProcess(signal: NodeJS.Signals): Promise<ChildProcess['exitCode']>;
}

/** Runs a TypeScript file in a child process and resolves when it prints its first line. */
export async function spawnScript(
  scriptUrl: URL,
  scriptArguments: string[] = [],
): Promise<RunningScript> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', fileURLToPath(scriptUrl), ...scriptArguments],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');

  async function terminateProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  for await (const firstLine of createInterface(child.stdout))
    return { firstLine, terminateProcess };
  throw new Error(`${scriptUrl.href} exited without printing a line`);
}
