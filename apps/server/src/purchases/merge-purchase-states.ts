import type { PurchaseState } from './purchase-verifier';

export function findLatestDate(dates: (Date | null)[]): Date | null {
  const timestamps = dates.filter((date) => date !== null).map((date) => date.getTime());
  return timestamps.length === 0 ? null : new Date(Math.max(...timestamps));
}

export function isLaterPeriod(state: PurchaseState, otherState: PurchaseState): boolean {
  if (!state.periodStartedAt || !otherState.periodStartedAt) return false;
  return state.periodStartedAt > otherState.periodStartedAt;
}

function selectLatestObservation(stored: PurchaseState, incoming: PurchaseState): PurchaseState {
  if (incoming.observedAt > stored.observedAt) return incoming;
  if (incoming.observedAt < stored.observedAt) return stored;
  return stored.status === 'revoked' ? stored : incoming;
}

/** Combines two reports about one purchase. The result does not depend on their arrival order. */
export function mergePurchaseStates(stored: PurchaseState, incoming: PurchaseState): PurchaseState {
  // The period decides first: the refund of an earlier period is signed after the current renewal.
  if (isLaterPeriod(incoming, stored)) return incoming;
  if (isLaterPeriod(stored, incoming)) return stored;
  return {
    ...selectLatestObservation(stored, incoming),
    // A transaction from the device never has the grace period that a notification reported.
    gracePeriodExpiresAt: findLatestDate([
      stored.gracePeriodExpiresAt,
      incoming.gracePeriodExpiresAt,
    ]),
  };
}
