import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';

/** Returns the native files that `expo prebuild` would write with the given environment variables. */
async function introspectConfig(variables) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(import.meta.dirname, '../..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_VARIANT: undefined,
        EXPO_PUBLIC_API_URL: undefined,
        ...variables,
      },
    },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  return { infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

function listPermissions(manifest, { isBlocked }) {
  return manifest['uses-permission']
    .filter((permission) => (permission.$['tools:node'] === 'remove') === isBlocked)
    .map((permission) => permission.$['android:name'].split('.').at(-1))
    .sort();
}

describe('a release build', () => {
  let infoPlist;
  let manifest;

  beforeAll(async () => {
    ({ infoPlist, manifest } = await introspectConfig({
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    }));
  });

  it('allows only HTTPS on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('allows only HTTPS on Android', () => {
    expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it.each([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])('sets %s', (key) => {
    expect(infoPlist[key]).toMatch(/^STEM Builder /);
  });

  it('requests only the Android permissions that it uses', () => {
    expect(listPermissions(manifest, { isBlocked: false })).toEqual([
      'BILLING',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks the unused Android permissions that a library can add', () => {
    expect(listPermissions(manifest, { isBlocked: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it.each([undefined, 'http://api.example.com'])(
    'fails when EXPO_PUBLIC_API_URL is %s',
    async (apiUrl) => {
      await expect(introspectConfig({ EXPO_PUBLIC_API_URL: apiUrl })).rejects.toThrow(
        `EXPO_PUBLIC_API_URL must be an https URL in a release build, received ${apiUrl}`,
      );
    },
  );
});

it('lets a development build reach the local network over HTTP on iOS', async () => {
  const { infoPlist } = await introspectConfig({ APP_VARIANT: 'development' });

  expect(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});
