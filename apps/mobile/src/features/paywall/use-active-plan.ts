import { FREE_LIMITS, type Plan } from '@kids-stem/domain';
import { usePlan, useProfile } from '../../account';
import { formatDate } from '../../ui/format-text';

interface ActivePlan {
  /** `free` once a subscription has expired, whatever the stored Profile says. */
  plan: Plan;
  name: string;
  summary: string;
}

export function useActivePlan(): ActivePlan {
  const { plan, planExpiresAt } = useProfile();
  const { isPro } = usePlan();

  if (!isPro) {
    const { scansPerMonth, partCount, matchCount } = FREE_LIMITS;
    const summary = `${scansPerMonth} scans a month, ${partCount} parts, ${matchCount} ideas at a time and text guides`;
    return { plan: 'free', name: 'Free plan', summary };
  }
  if (plan === 'pro_sub' && planExpiresAt !== null) {
    const expiryDate = formatDate(planExpiresAt);
    return { plan, name: 'Pro subscription', summary: `Renews or ends on ${expiryDate}` };
  }
  return { plan, name: 'Pro Lifetime', summary: 'Yours to keep, with nothing more to pay' };
}
