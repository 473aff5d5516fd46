import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Callout } from '../../ui/callout';

export function OfflineBanner(): ReactElement {
  return <Callout tone="inverse" icon={WifiOff} text="You’re offline. Connect to sign in." />;
}
