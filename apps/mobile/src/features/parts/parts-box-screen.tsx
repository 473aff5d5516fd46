import { categorySchema } from '@kids-stem/domain';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useAccount, useParts, usePlan } from '../../account';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { ChipScroller, ChoiceChip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { ListScreen } from '../../ui/list-screen';
import { TabHeader } from '../../ui/screen-header';
import { StateMessage } from '../../ui/state-message';
import { SearchField } from '../../ui/text-field';
import { CATEGORY_LABELS } from '../materials/material-text';
import { usePartCountText } from '../materials/use-part-count-text';
import { useOpenPaywall } from '../paywall/use-open-paywall';
import { useOpenScan } from '../scan/use-open-scan';
import { FirstSyncGate } from '../sync-status/first-sync-gate';
import { SyncBanner } from '../sync-status/sync-banner';
import { filterParts, sortParts, type PartFilter } from './filter-parts';
import { PartRow } from './part-row';

const NO_FILTER: PartFilter = { query: '', category: null };

export function PartsBoxScreen(): ReactElement {
  const { sync } = useAccount();
  const parts = useParts();
  const partLimit = usePlan().limits.partCount;
  const partCountText = usePartCountText();
  const openPaywall = useOpenPaywall();
  const [filter, setFilter] = useState(NO_FILTER);
  const sortedParts = useMemo(() => sortParts(parts), [parts]);
  const isFull = parts.length >= partLimit;

  function addParts(): void {
    // A filter would hide the added parts.
    setFilter(NO_FILTER);
    if (isFull) openPaywall('part_limit', openPartPicker);
    else openPartPicker();
  }

  return (
    <ListScreen
      header={
        <TabHeader
          title="Parts Box"
          subtitle={partCountText}
          action={<IconButton icon={Plus} label="Add parts" variant="primary" onPress={addParts} />}
        />
      }
      listHeader={
        <>
          <SyncBanner />
          {isFull && (
            <Callout
              tone="primary"
              icon={Lock}
              text={`The free plan holds ${partLimit} parts. These all stay, and Pro has room for more.`}
              onPress={() => openPaywall('part_limit')}
            />
          )}
          {parts.length > 0 && <PartFilterControls filter={filter} onChange={setFilter} />}
        </>
      }
      data={filterParts(sortedParts, filter)}
      onRefresh={() => sync.syncNow()}
      keyExtractor={({ id }) => id}
      renderItem={(part) => <PartRow part={part} />}
      emptyState={
        parts.length === 0 ? (
          <EmptyPartsBox />
        ) : (
          <StateMessage
            illustration="empty-box"
            icon={SearchX}
            title="No parts match"
            text="Try another word or category."
          >
            <Button
              label="Show all parts"
              variant="secondary"
              onPress={() => setFilter(NO_FILTER)}
            />
          </StateMessage>
        )
      }
    />
  );
}

function openPartPicker(): void {
  router.navigate('/part/add');
}

interface PartFilterControlsProps {
  filter: PartFilter;
  onChange: (filter: PartFilter) => void;
}

function PartFilterControls({ filter, onChange }: PartFilterControlsProps): ReactElement {
  return (
    <>
      <SearchField
        label="Search your parts"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipScroller>
        {[null, ...categorySchema.options].map((category) => (
          <ChoiceChip
            key={category}
            text={category === null ? 'All' : CATEGORY_LABELS[category]}
            isSelected={category === filter.category}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
      </ChipScroller>
    </>
  );
}

function EmptyPartsBox(): ReactElement {
  const openScan = useOpenScan();
  return (
    <FirstSyncGate>
      <StateMessage
        illustration="empty-box"
        title="Your Parts Box is empty"
        text="Save tubes, caps and other useful bits here, and we’ll find projects for them."
      >
        <Button label="Add your first part" icon={Plus} onPress={openPartPicker} />
        <Button label="Scan materials" icon={Camera} variant="secondary" onPress={openScan} />
      </StateMessage>
    </FirstSyncGate>
  );
}
