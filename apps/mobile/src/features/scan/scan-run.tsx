import type { AnalyzeScanRequest, PhotoIssue } from '@kids-stem/domain';
import { useMachine } from '@xstate/react';
import { Redirect, router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useAccount, useStoredValue } from '../../account';
import { ERROR_TEXT_BY_CODE, getErrorText, hasErrorCode, isRefusedPhotoError } from '../../api';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ErrorMessage, StateMessage } from '../../ui/state-message';
import { useIsCompact } from '../../ui/use-is-compact';
import { useLocalEdit } from '../../ui/use-local-edit';
import { confirmDraftValue, EMPTY_DRAFT, isAwaitingConfirmation } from '../confirm/confirm-draft';
import { analyzeAndStoreScan } from './analyze-and-store';
import { PhotoAdvice } from './photo-advice';
import { ScanHeader } from './scan-header';
import { ScanLimitMessage } from './scan-limit-message';
import { scanMachine } from './scan-machine';
import { ScanProgress } from './scan-progress';

interface ScanRunProps {
  request: AnalyzeScanRequest;
  /** Must unmount this component, which aborts the request. */
  onDiscard: () => void;
}

export function ScanRun({ request, onDiscard }: ScanRunProps): ReactElement {
  const account = useAccount();
  const [state, sendEvent] = useMachine(scanMachine, {
    input: {
      request,
      uploadPhoto: (imageKey, signal) => account.images.uploadPhoto(imageKey, signal),
      analyzeScan: (scanRequest, signal) => analyzeAndStoreScan(account, scanRequest, signal),
    },
  });
  const { result, error } = state.context;

  if (state.matches('failed')) {
    return (
      <Screen header={<ScanHeader />}>
        <ScanFailure
          error={error}
          onRetry={() => sendEvent({ type: 'RETRY' })}
          onRetake={onDiscard}
        />
      </Screen>
    );
  }
  if (!result)
    return (
      <ScanProgress
        imageKey={request.imageKey}
        isUploading={state.matches('uploading')}
        onCancel={onDiscard}
      />
    );
  if (result.items.length === 0)
    return <EmptyScan photoIssue={result.photoIssue} onRetake={onDiscard} />;
  return <Redirect href="/confirm" />;
}

interface ScanFailureProps {
  error: unknown;
  onRetry: () => void;
  onRetake: () => void;
}

function ScanFailure({ error, onRetry, onRetake }: ScanFailureProps): ReactElement {
  if (hasErrorCode(error, 'scan_limit_reached')) return <ScanLimitMessage onUpgraded={onRetry} />;
  if (isRefusedPhotoError(error)) {
    return (
      <StateMessage
        illustration="materials-group"
        icon={SearchX}
        title="We can’t use that photo"
        text={getErrorText(error)}
      >
        <Button label="Take a new photo" icon={Camera} onPress={onRetake} />
      </StateMessage>
    );
  }

  const isConnectionError = hasErrorCode(error, 'network_error', 'timeout');
  return (
    <ErrorMessage
      title={
        ERROR_TEXT_BY_CODE[hasErrorCode(error, 'service_busy') ? 'service_busy' : 'scan_failed']
      }
      text={
        isConnectionError
          ? 'The connection dropped. Trying again won’t use an extra scan.'
          : 'This didn’t use up a scan.'
      }
      onRetry={onRetry}
    >
      <Button label="Take a new photo" icon={Camera} variant="secondary" onPress={onRetake} />
    </ErrorMessage>
  );
}

interface EmptyScanProps {
  photoIssue: PhotoIssue | null;
  onRetake: () => void;
}

function EmptyScan({ photoIssue, onRetake }: EmptyScanProps): ReactElement {
  const [draft, setDraft] = useStoredValue(confirmDraftValue);
  const isCompact = useIsCompact();
  const runEdit = useLocalEdit();

  function startManualList(): void {
    if (!isAwaitingConfirmation(draft)) runEdit(() => setDraft(EMPTY_DRAFT));
    router.replace('/confirm');
    router.push('/confirm/add');
  }

  return (
    <Screen
      header={<ScanHeader />}
      footer={
        <>
          <Button label="Take a new photo" icon={Camera} onPress={onRetake} />
          <Button
            label="Add items by hand"
            icon={Plus}
            variant="secondary"
            onPress={startManualList}
          />
        </>
      }
    >
      {photoIssue !== null && <PhotoAdvice photoIssue={photoIssue} />}
      <StateMessage
        illustration={isCompact && photoIssue !== null ? null : 'empty-box'}
        icon={SearchX}
        title="Nothing recognised — try better light or add items by hand"
        text="This didn’t use up a scan."
      />
    </Screen>
  );
}
