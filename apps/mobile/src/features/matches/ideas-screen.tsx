import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { usePartCount } from '../../account';
import { TabHeader } from '../../ui/screen-header';
import { PartPicker } from '../parts/part-picker';
import { MatchList } from './match-list';

/** Matches for the Parts Box alone. An empty Parts Box offers the picture grid first. */
export function IdeasScreen(): ReactElement {
  const hasParts = usePartCount() > 0;
  const isFocused = useIsFocused();
  const [isPicking, setIsPicking] = useState(!hasParts);
  // The grid stays after the first part is added, until the user asks for ideas or leaves the tab.
  const shouldPick = !hasParts || (isPicking && isFocused);
  if (shouldPick !== isPicking) setIsPicking(shouldPick);

  if (!shouldPick) return <MatchList items={[]} Header={TabHeader} />;
  return (
    <PartPicker
      header={
        <TabHeader title="What do you have?" subtitle="Tap a picture once for each one you have." />
      }
      doneAction={
        hasParts ? { label: 'Show ideas', onPress: () => setIsPicking(false) } : undefined
      }
    />
  );
}
