import {
  countRemainingScans,
  getPlanLimits,
  isProActive,
  type PlanLimits,
  type Profile,
} from '@kids-stem/domain';
import { useSyncExternalStore } from 'react';
import { useAccount } from './account-context';

interface PlanState {
  isPro: boolean;
  limits: PlanLimits;
  /** Infinity for Pro. */
  remainingScanCount: number;
}

/** Each sync evaluates `selectValue` again, so an expiry shows without a change of the Profile. */
function useProfileSelector<Value>(selectValue: (profile: Profile, now: Date) => Value): Value {
  const { store, clock, getProfile } = useAccount();
  return useSyncExternalStore(store.subscribe, () => selectValue(getProfile(), clock.now()));
}

export function useProfile(): Profile {
  return useProfileSelector((profile) => profile);
}

export function usePlan(): PlanState {
  return {
    isPro: useProfileSelector(isProActive),
    limits: useProfileSelector(getPlanLimits),
    remainingScanCount: useProfileSelector(countRemainingScans),
  };
}
