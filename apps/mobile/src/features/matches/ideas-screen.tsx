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
  // After a pick, the grid stays until the user asks for ideas or leaves the tab.
  const [isPicking, setIsPicking] = useState(false);
  if (isPicking && !isFocused) setIsPicking(false);

  if (hasParts && !isPicking) return <MatchList items={[]} Header={TabHeader} />;
  return (
    <PartPicker
      header={
        <TabHeader title="What do you have?" subtitle="Tap a picture once for each one you have." />
      }
      onPartAdded={() => setIsPicking(true)}
      doneAction={
        hasParts ? { label: 'Show ideas', onPress: () => setIsPicking(false) } : undefined
      }
    />
  );
}
