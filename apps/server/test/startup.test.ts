import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { parseEnvironment, serverEnvironmentSchema } from '../src/environment';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.invalid/kids_stem',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'from@example.com',
  MEDIA_DIRECTORY: 'absent-media',
  MODEL_DIRECTORY: 'absent-models',
  SIGNING_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://api.example.com/',
  PORT: '3000',
};

function runNpmStart(variables: Record<string, string>) {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...variables } };
  return promisify(execFile)('npm', ['start', '--silent'], options);
}

function parseVariables(overrides: Record<string, string>) {
  return parseEnvironment(serverEnvironmentSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

describe('npm start', () => {
  test('exits with the name of every missing variable', async () => {
    const names = Object.keys(REQUIRED_VARIABLES);
    const expectedLines = names.map((name) => `  ${name}: is required\n`).join('');

    await expect(
      runNpmStart(Object.fromEntries(names.map((name) => [name, '']))),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`Invalid environment variables:\n${expectedLines}`),
    });
  });

  test('exits with the command that creates missing model files', async () => {
    await expect(runNpmStart(REQUIRED_VARIABLES)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/MODEL_DIRECTORY.*absent-models.*npm run models:prepare/),
    });
  });
});

describe('the environment', () => {
  test.for([
    ['SIGNING_SECRET', 'short'],
    ['PORT', 'http'],
    ['PUBLIC_URL', 'api.example.com'],
    ['SMTP_URL', 'mail.example.com:587'],
  ])('rejects %s=%s by name', ([name, value]) => {
    expect(() => parseVariables({ [name]: value })).toThrow(`${name}: `);
  });

  test('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseVariables({}).PUBLIC_URL).toBe('https://api.example.com');
  });

  test.for([
    ['', false],
    ['false', false],
    ['true', true],
    ['10.0.0.0/8,127.0.0.1', '10.0.0.0/8,127.0.0.1'],
  ] as const)('reads TRUST_PROXY=%s as %j', ([value, expectedValue]) => {
    expect(parseVariables({ TRUST_PROXY: value }).TRUST_PROXY).toBe(expectedValue);
  });
});
