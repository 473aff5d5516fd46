import { FREE_LIMITS } from '@kids-stem/domain';
import { z } from 'zod';

/** A deep link can carry any value. */
export const paywallReasonSchema = z
  .enum([
    'scan_limit',
    'part_limit',
    'match_limit',
    'guide_pictures',
    'toy_rescue',
    'settings',
    'lifetime_switch',
  ])
  .catch('settings');
export type PaywallReason = z.infer<typeof paywallReasonSchema>;

export const HEADLINE_BY_REASON: Record<PaywallReason, { title: string; text: string }> = {
  scan_limit: {
    title: 'Keep scanning with Pro',
    text: `You’ve used this month’s ${FREE_LIMITS.scansPerMonth} free scans.`,
  },
  part_limit: {
    title: 'Your Parts Box is full',
    text: `The free plan holds ${FREE_LIMITS.partCount} parts. Pro has no limit.`,
  },
  match_limit: {
    title: 'See every idea with Pro',
    text: `The free plan shows your top ${FREE_LIMITS.matchCount} projects.`,
  },
  guide_pictures: {
    title: 'See each step with Pro',
    text: 'Free guides have words but no pictures.',
  },
  toy_rescue: { title: 'Rescue toys with Pro', text: 'Repair, recycle or reuse a broken toy.' },
  settings: { title: 'Build more with Pro', text: 'One plan for all your devices.' },
  lifetime_switch: { title: 'Switch to Lifetime', text: 'Pay once and keep Pro for good.' },
};
