import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStoredValue } from '../../account';
import { Callout } from '../../ui/callout';
import { IconTile } from '../../ui/icon';
import { Illustration } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { useIsCompact } from '../../ui/use-is-compact';
import { confirmDraftValue, isAwaitingConfirmation } from '../confirm/confirm-draft';
import { PhotoSourceButtons } from '../photos/photo-source-buttons';
import { PickerFailureNotice } from '../photos/picker-failure-notice';
import { usePhotoPicker } from '../photos/use-photo-picker';
import { ScanHeader } from './scan-header';
import { Viewfinder } from './viewfinder';

const LAYOUT_TIPS = [
  { icon: Square, text: 'Use a plain table or tray' },
  { icon: MoveHorizontal, text: 'One layer, with gaps between' },
  { icon: Sun, text: 'Find good light' },
];

export function ScanCapture({
  onPhotoStored,
}: {
  onPhotoStored: (imageKey: string) => void;
}): ReactElement {
  const isCompact = useIsCompact();
  const [draft] = useStoredValue(confirmDraftValue);
  const { pickPhoto, failure, clearFailure } = usePhotoPicker('scan', onPhotoStored);

  return (
    <Screen gap={12} header={<ScanHeader />} footer={<PhotoSourceButtons onSelect={pickPhoto} />}>
      {failure && <PickerFailureNotice failure={failure} onDismiss={clearFailure} />}
      <Heading variant="title">Lay out your stuff</Heading>
      {isAwaitingConfirmation(draft) && (
        <Callout
          tone="primary"
          icon={ListChecks}
          text="Your last list is still waiting. Check it now, or a new scan replaces it."
          onPress={() => router.replace('/confirm')}
        />
      )}
      <Viewfinder>
        <View style={{ flex: 1, padding: 16 }}>
          <Illustration name="materials-group" />
        </View>
      </Viewfinder>
      <Column gap={8}>
        {LAYOUT_TIPS.map(({ icon, text }) => (
          <Row key={text} gap={12}>
            <IconTile icon={icon} tone="caution" size={isCompact ? 32 : 44} />
            <Text variant="bodyStrong">{text}</Text>
          </Row>
        ))}
      </Column>
    </Screen>
  );
}
