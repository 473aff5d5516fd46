import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useScreenPadding, useScreenStyles } from './screen';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from './tokens';
import { useIsTextLarge } from './use-is-text-large';
import { usePendingAction } from './use-pending-action';

const ITEM_GAP = 12;

interface ListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'numColumns'
> {
  /** Stays above the list. With large text it scrolls with the list, which needs the height. */
  header: ReactNode;
  /** Stays below the list and rises with the keyboard. */
  footer?: ReactNode;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list, before the first item. */
  listHeader?: ReactNode;
  /** Scrolls with the list, after the last item. */
  listFooter?: ReactNode;
  /** Replaces the items when `data` is empty. */
  emptyState?: ReactNode;
  /** Identifies the search or filter behind `data`. The list scrolls to the top when it changes. */
  filterKey?: string;
  /** Enables pull-to-refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen whose content is a virtualized list or grid. */
export function ListScreen<Item>({
  header,
  footer,
  renderItem,
  listHeader,
  listFooter,
  emptyState,
  filterKey,
  onRefresh,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const styles = useScreenStyles();
  const padding = useScreenPadding();
  const { width } = useWindowDimensions();
  const isHeaderFixed = !useIsTextLarge();
  const sideMargin = SCREEN_MARGIN + Math.max(0, width - MAX_CONTENT_WIDTH) / 2;
  const listRef = useRef<FlashListRef<Item>>(null);
  const { isPending: isRefreshing, runAction: refreshList } = usePendingAction(() => onRefresh?.());

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may also cover the padding that clears it.
      keyboardVerticalOffset={ITEM_GAP - padding.bottom}
      style={styles.screen}
    >
      <View style={[styles.column, styles.header, { paddingTop: padding.top }]}>
        {isHeaderFixed && header}
      </View>
      <FlashList
        {...listProps}
        ref={listRef}
        refreshing={isRefreshing}
        onRefresh={onRefresh && refreshList}
        renderItem={({ item }) => <ListCell>{renderItem(item)}</ListCell>}
        ListHeaderComponent={
          <>
            {!isHeaderFixed && <ListCell>{header}</ListCell>}
            {listHeader ? <ListCell>{listHeader}</ListCell> : null}
          </>
        }
        ListFooterComponent={listFooter ? <ListCell>{listFooter}</ListCell> : null}
        ListEmptyComponent={emptyState ? <ListCell>{emptyState}</ListCell> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: sideMargin - ITEM_GAP / 2,
          paddingBottom: padding.bottom,
        }}
      />
      {footer ? (
        <View style={[styles.column, styles.footer, { paddingBottom: padding.bottom }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function ListCell({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ padding: ITEM_GAP / 2, gap: ITEM_GAP }}>{children}</View>;
}
