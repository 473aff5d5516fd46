import { router } from 'expo-router';
import { usePlan } from '../../account';
import { useOpenPaywall } from '../paywall/use-open-paywall';

/** Returns the function that opens Scan, or the Paywall when no scan is left. */
export function useOpenScan(): () => void {
  const { remainingScanCount } = usePlan();
  const openPaywall = useOpenPaywall();
  return remainingScanCount > 0 ? navigateToScan : () => openPaywall('scan_limit', navigateToScan);
}

function navigateToScan(): void {
  router.navigate('/scan');
}
