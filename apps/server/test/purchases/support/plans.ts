import type { Profile } from '@kids-stem/domain';
import { DAY_MS } from '../../../src/clock';
import { FakeClock } from '../../fakes/fake-clock';
import { readSuccessBody, type TestUser } from '../../support/test-user';

export const FREE_PLAN = { plan: 'free', planExpiresAt: null };
export const LIFETIME_PLAN = { plan: 'pro_lifetime', planExpiresAt: null };

/** Returns the epoch time `dayOffset` days after FakeClock's initial time. */
export function getDayMs(dayOffset: number) {
  return new FakeClock().now().getTime() + dayOffset * DAY_MS;
}

export function getDayTimestamp(dayOffset: number) {
  return new Date(getDayMs(dayOffset)).toISOString();
}

export function buildSubscriptionPlan(expiryDayOffset: number) {
  return { plan: 'pro_sub', planExpiresAt: getDayTimestamp(expiryDayOffset) };
}

export async function getPlan(user: TestUser) {
  const response = await user.sendRequest('GET', '/v1/profile');
  const { plan, planExpiresAt } = readSuccessBody<Profile>(response);
  return { plan, planExpiresAt };
}
