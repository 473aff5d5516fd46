import { describe, expect, it } from 'vitest';
import { countRemainingScans, formatScanMonth, isProActive } from './plan-limits';

const now = new Date('2027-03-15T12:00:00Z');
const freeProfile = { plan: 'free', planExpiresAt: null, scansThisMonth: 1, scanMonth: '2027-03' };

describe('isProActive', () => {
  it.each([
    ['free', null, false],
    ['free', '2028-01-01T00:00:00Z', false],
    ['pro_lifetime', null, true],
    ['pro_sub', '2027-03-15T12:00:01Z', true],
    ['pro_sub', '2027-03-15T12:00:00Z', false],
    ['pro_sub', null, false],
  ])('for plan %s and planExpiresAt %s returns %s', (plan, planExpiresAt, expected) => {
    expect(isProActive({ plan, planExpiresAt }, now)).toBe(expected);
  });
});

describe('formatScanMonth', () => {
  it('uses the UTC month', () => {
    expect(formatScanMonth(new Date('2027-03-31T20:00:00-08:00'))).toBe('2027-04');
  });
});

describe('countRemainingScans', () => {
  it('subtracts scansThisMonth from the free limit', () => {
    expect(countRemainingScans(freeProfile, now)).toBe(2);
  });

  it('returns the full limit when scanMonth is an earlier month', () => {
    expect(countRemainingScans({ ...freeProfile, scanMonth: '2027-02' }, now)).toBe(3);
  });

  it('returns 0 when a lapsed Pro account is above the free limit', () => {
    expect(countRemainingScans({ ...freeProfile, scansThisMonth: 12 }, now)).toBe(0);
  });

  it('returns Infinity for Pro', () => {
    expect(countRemainingScans({ ...freeProfile, plan: 'pro_lifetime' }, now)).toBe(Infinity);
  });
});
