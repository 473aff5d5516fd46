import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import type { PhotoSource } from '../../platform/photo-picker';
import { useServices } from '../../platform/services-context';
import { Callout, ErrorCallout } from '../../ui/callout';
import { Column } from '../../ui/layout';
import { TextButton } from '../../ui/text-button';
import { useAnnouncement } from '../../ui/use-announcement';
import { SAVE_FAILED_TEXT } from '../../ui/use-local-edit';
import type { PickerFailure } from './use-photo-picker';

const DENIAL_BY_PERMISSION = {
  camera: {
    icon: CameraOff,
    title: 'The camera is turned off',
    text: 'We need the camera to photograph your materials and builds. Allow it in your phone’s settings, or choose a photo from your library instead.',
  },
  library: {
    icon: ImageOff,
    title: 'Photos are turned off',
    text: 'We need your library to open the one photo that you choose. Allow it in your phone’s settings, or take a new photo instead.',
  },
};

interface PickerFailureNoticeProps {
  failure: PickerFailure;
  /** Called when the user returns from the system settings, where the permission may have changed. */
  onDismiss: () => void;
}

export function PickerFailureNotice({
  failure,
  onDismiss,
}: PickerFailureNoticeProps): ReactElement {
  if (failure.status === 'denied')
    return <DenialNotice permission={failure.permission} onDismiss={onDismiss} />;
  if (failure.status === 'not_stored') return <ErrorCallout text={SAVE_FAILED_TEXT} />;
  return <ErrorCallout text="We couldn’t open that photo. Take a new one or choose another." />;
}

interface DenialNoticeProps extends Pick<PickerFailureNoticeProps, 'onDismiss'> {
  permission: PhotoSource;
}

function DenialNotice({ permission, onDismiss }: DenialNoticeProps): ReactElement {
  const { device } = useServices();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const denial = DENIAL_BY_PERMISSION[permission];
  useAnnouncement(denial.title);

  useEffect(() => {
    if (!hasOpenedSettings) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') onDismiss();
    });
    return () => subscription.remove();
  }, [hasOpenedSettings, onDismiss]);

  function openSettings(): Promise<void> {
    setHasOpenedSettings(true);
    return device.openAppSettings();
  }

  return (
    <Column gap={4}>
      <Callout tone="caution" {...denial} />
      <TextButton label="Open settings" icon={Settings} onPress={openSettings} />
    </Column>
  );
}
