import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenHeader } from '../../ui/screen-header';
import { useGoBack } from '../../ui/use-go-back';
import { usePartCountText } from '../materials/use-part-count-text';
import { PartPicker } from './part-picker';

export function AddPartsScreen(): ReactElement {
  const { query } = useLocalSearchParams();
  const goBack = useGoBack();
  const partCountText = usePartCountText();
  return (
    <PartPicker
      header={<ScreenHeader title="Add parts" subtitle={partCountText} />}
      initialText={query?.toString()}
      doneAction={{ label: 'Done', onPress: goBack }}
    />
  );
}
