import { expect, it } from 'vitest';
import { findDevelopmentSources } from './development-sources';

it.each([
  '/dev/billing/fake-billing.ts',
  '/apps/mobile/test/fakes/fake-network.ts',
  '/packages/domain/src/plans/plan-limits.test.ts',
])('reports %s', (source) => {
  expect(findDevelopmentSources([source])).toEqual([source]);
});

it.each(['/apps/mobile/src/platform/device.ts', '/node_modules/expo/src/dev/index.ts'])(
  'accepts %s',
  (source) => {
    expect(findDevelopmentSources([source])).toEqual([]);
  },
);
