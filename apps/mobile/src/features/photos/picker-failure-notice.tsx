import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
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

export function PickerFailureNotice({ failure }: { failure: PickerFailure }): ReactElement {
  if (failure.status === 'denied') return <DenialNotice permission={failure.permission} />;
  if (failure.status === 'not_stored') return <ErrorCallout text={SAVE_FAILED_TEXT} />;
  return <ErrorCallout text="We couldn’t open that photo. Take a new one or choose another." />;
}

function DenialNotice({ permission }: { permission: PhotoSource }): ReactElement {
  const { device } = useServices();
  const denial = DENIAL_BY_PERMISSION[permission];
  useAnnouncement(denial.title);
  return (
    <Column gap={4}>
      <Callout tone="caution" {...denial} />
      <TextButton label="Open settings" icon={Settings} onPress={() => device.openAppSettings()} />
    </Column>
  );
}
