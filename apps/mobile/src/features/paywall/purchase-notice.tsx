import { useIsFocused } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { getErrorText } from '../../api';
import { Callout } from '../../ui/callout';
import type { Tone } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import type { PurchaseFlowState } from './purchase-flow';
import { usePurchaseFlow } from './purchase-provider';

export interface Notice {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  text: string;
}

export const PURCHASE_NOTICES = {
  activated: {
    tone: 'success',
    icon: CircleCheck,
    title: 'Purchase restored',
    text: 'Pro is on for this account.',
  },
  pending: {
    tone: 'caution',
    icon: Hourglass,
    title: 'Waiting for approval',
    text: 'The store is waiting for this payment to be approved. Pro switches on by itself as soon as it goes through.',
  },
  unverified: {
    tone: 'caution',
    icon: CircleAlert,
    title: 'Purchase not confirmed yet',
    text: 'Your payment is safe, and you won’t be charged again. Check your connection and try again. We’ll also try each time you open the app.',
  },
  unreachable: {
    tone: 'caution',
    icon: CloudOff,
    title: 'We can’t reach the store',
    text: 'Check your connection and try again. Your plan hasn’t changed.',
  },
  failed: {
    tone: 'danger',
    icon: CircleAlert,
    title: 'That didn’t go through',
    text: 'Check your payment method in the store and try again.',
  },
  nothing_to_restore: {
    tone: 'primary',
    icon: SearchX,
    title: 'Nothing to restore',
    text: 'The store account on this device has no active Pro purchase.',
  },
} satisfies Record<string, Notice>;

function selectNotice(state: PurchaseFlowState): Notice | null {
  switch (state.status) {
    case 'idle':
    case 'purchasing':
    case 'restoring':
    case 'verifying':
      return null;
    case 'refused': {
      const text = getErrorText(state.error);
      return { tone: 'danger', icon: CircleAlert, title: 'We couldn’t switch on Pro', text };
    }
    default:
      return PURCHASE_NOTICES[state.status];
  }
}

/** Shows and announces the result of the latest purchase or restore, on the focused screen only. */
export function PurchaseNotice(): ReactElement | null {
  const { state } = usePurchaseFlow();
  const notice = useIsFocused() ? selectNotice(state) : null;
  useAnnouncement(notice && `${notice.title}. ${notice.text}`);
  return notice && <Callout {...notice} />;
}
