import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ControlClient } from '../../../../dev/control-client';

const SERVER_ENTRY = path.join(__dirname, '../../../../dev/server/serve-test-api.ts');

export interface TestServer {
  apiUrl: string;
  control: ControlClient;
}

/** Runs the real server, on its own PostgreSQL database, for the tests of the calling file. */
export function setUpTestServer() {
  const server = {} as TestServer;
  let serverProcess;

  beforeAll(async () => {
    serverProcess = spawn(process.execPath, ['--import', 'tsx', SERVER_ENTRY], {
      env: { ...process.env, PORT: '0', CONTROL_PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const { apiUrl, controlUrl } = JSON.parse(await readFirstLine(serverProcess.stdout));
    Object.assign(server, { apiUrl, control: new ControlClient(controlUrl) });
  });

  beforeEach(() => server.control.setRecognizer('sample'));

  afterAll(async () => {
    if (serverProcess.kill()) await once(serverProcess, 'exit');
  });

  return server;
}

async function readFirstLine(input) {
  for await (const line of createInterface({ input })) return line;
  throw new Error(`${SERVER_ENTRY} exited before it printed its URLs`);
}
