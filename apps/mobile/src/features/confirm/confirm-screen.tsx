import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useAccount } from '../../account';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { formatCount } from '../../ui/format-text';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { StateMessage } from '../../ui/state-message';
import { createStylesHook } from '../../ui/theme';
import { useHideToastOnBlur } from '../../ui/toast';
import { radii } from '../../ui/tokens';
import { useLocalEdit } from '../../ui/use-local-edit';
import { PartLimitSheet } from '../materials/part-limit-sheet';
import { useOpenPaywall } from '../paywall/use-open-paywall';
import { PhotoAdvice } from '../scan/photo-advice';
import { DraftItemCard } from './draft-item-card';
import { saveDraft } from './save-draft';
import { ScanPhoto } from './scan-photo';
import { useConfirmDraft } from './use-confirm-draft';
import { countBoxes, useRevealedItems } from './use-revealed-items';

const SCROLL_MARGIN = 8;

export function ConfirmScreen(): ReactElement {
  const styles = useStyles();
  const { store } = useAccount();
  const { imageKey, photoIssue, items } = useConfirmDraft().draft;
  const runEdit = useLocalEdit();
  const openPaywall = useOpenPaywall();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsByItemIdRef = useRef(new Map<string, number>());
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const [unsavedNames, setUnsavedNames] = useState<string[]>([]);
  const scannedItems = items.filter(({ source }) => source === 'scan');
  const revealedItems = useRevealedItems(scannedItems);
  useHideToastOnBlur();

  function scrollToItem(itemId: string): void {
    setSelectedItemId(itemId);
    const offset = offsetsByItemIdRef.current.get(itemId) ?? 0;
    scrollRef.current?.scrollTo({ y: offset - SCROLL_MARGIN, animated: !isMotionReduced });
  }

  function confirmItems(): void {
    runEdit(() => {
      const names = saveDraft(store);
      setUnsavedNames(names);
      if (names.length === 0) router.navigate('/matches');
    });
  }

  return (
    <Screen
      gap={12}
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={
            revealedItems.length > 0
              ? `We spotted ${formatCount(revealedItems.length, 'thing')}`
              : 'Your materials'
          }
          subtitle={items.length > 0 ? formatSubtitle(countBoxes(revealedItems)) : undefined}
        />
      }
      footer={
        items.length > 0 && (
          <Button label="Find projects" trailingIcon={ArrowRight} onPress={confirmItems} />
        )
      }
    >
      {imageKey !== null && (
        <ScanPhoto imageKey={imageKey} items={revealedItems} onSelectItem={scrollToItem} />
      )}
      {photoIssue !== null && <PhotoAdvice photoIssue={photoIssue} />}
      {items.length === 0 && (
        <StateMessage
          illustration="empty-box"
          title="Nothing on your list yet"
          text="Add what you have, and we’ll find projects."
        >
          <Button label="Add materials" icon={Plus} onPress={openItemPicker} />
        </StateMessage>
      )}
      {items.map((item) => (
        <View
          key={item.id}
          onLayout={({ nativeEvent }) =>
            offsetsByItemIdRef.current.set(item.id, nativeEvent.layout.y)
          }
          style={item.id === selectedItemId && styles.selectedItem}
        >
          <DraftItemCard item={item} />
        </View>
      ))}
      {items.length > 0 && (
        <>
          <Button
            label={scannedItems.length > 0 ? 'Add something we missed' : 'Add materials'}
            icon={Plus}
            variant="secondary"
            onPress={openItemPicker}
          />
          <Callout
            tone="neutral"
            icon={Eye}
            text="Look everything over before you build. A scan can’t tell you what is safe."
          />
        </>
      )}
      {unsavedNames.length > 0 && (
        <PartLimitSheet
          unsavedNames={unsavedNames}
          continueLabel="Find projects anyway"
          onContinue={() => router.navigate('/matches')}
          onUpgrade={() => openPaywall('part_limit', confirmItems)}
          onClose={() => setUnsavedNames([])}
        />
      )}
    </Screen>
  );
}

function openItemPicker(): void {
  router.navigate('/confirm/add');
}

function formatSubtitle(boxCount: number): string {
  return boxCount > 1 ? `${boxCount} pieces · tap one to change it` : 'Tap one to change it';
}

const useStyles = createStylesHook((colors) => ({
  selectedItem: { borderRadius: radii.card, boxShadow: `0 0 0 3px ${colors.primary}` },
}));
