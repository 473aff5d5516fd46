import { isBannedMaterial } from '@kids-stem/domain';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useStoredValue } from '../../account';
import { Callout } from '../../ui/callout';
import { formatCount } from '../../ui/format-text';
import { confirmDraftValue, isAwaitingConfirmation } from '../confirm/confirm-draft';
import { interruptedScanValue } from '../scan/analyze-and-store';

export function UnfinishedScanCallout(): ReactElement | null {
  const [interruptedScan] = useStoredValue(interruptedScanValue);
  const [draft] = useStoredValue(confirmDraftValue);

  if (interruptedScan) {
    return (
      <Callout
        tone="caution"
        icon={RotateCw}
        title="Finish your scan"
        text="We kept your photo."
        onPress={() => router.navigate('/scan?resume=true')}
      />
    );
  }
  if (isAwaitingConfirmation(draft)) {
    return (
      <Callout
        tone="primary"
        icon={ListChecks}
        title="Check your list"
        text={`${formatCount(draft.items.length, 'thing')} waiting to become a project.`}
        onPress={() => router.navigate('/confirm')}
      />
    );
  }
  // Items that were not saved reach Matches only through the draft.
  if (
    draft.items.some(({ partId, materialId }) => partId === null && !isBannedMaterial(materialId))
  ) {
    return (
      <Callout
        tone="primary"
        icon={ListChecks}
        text="Open your last scan"
        onPress={() => router.navigate('/confirm')}
      />
    );
  }
  return null;
}
