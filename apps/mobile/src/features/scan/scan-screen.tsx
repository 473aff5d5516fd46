import type { AnalyzeScanRequest } from '@kids-stem/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { createId, usePlan, useStoredValue } from '../../account';
import { useIsOnline } from '../../platform/services-context';
import { Screen } from '../../ui/screen';
import { OfflineMessage } from '../../ui/state-message';
import { useLocalEdit } from '../../ui/use-local-edit';
import { interruptedScanValue } from './analyze-and-store';
import { ScanCapture } from './scan-capture';
import { ScanHeader } from './scan-header';
import { ScanLimitMessage } from './scan-limit-message';
import { ScanRun } from './scan-run';

export function ScanScreen(): ReactElement {
  const { resume } = useLocalSearchParams<{ resume?: string }>();
  const [interruptedScan, setInterruptedScan] = useStoredValue(interruptedScanValue);
  const [request, setRequest] = useState<AnalyzeScanRequest | null>(
    resume ? interruptedScan : null,
  );
  const { remainingScanCount } = usePlan();
  const isOnline = useIsOnline();
  const runEdit = useLocalEdit();

  function discardScan(): void {
    setRequest(null);
    runEdit(() => setInterruptedScan(null));
  }

  if (request) return <ScanRun request={request} onDiscard={discardScan} />;
  if (isOnline && remainingScanCount > 0) {
    return <ScanCapture onPhotoStored={(imageKey) => setRequest({ id: createId(), imageKey })} />;
  }
  return (
    <Screen header={<ScanHeader />}>
      {isOnline ? (
        <ScanLimitMessage />
      ) : (
        <OfflineMessage text="Go online to scan. Your Parts Box and started projects still work." />
      )}
    </Screen>
  );
}
