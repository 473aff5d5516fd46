import type { ReactElement } from 'react';
import { Tab, TabList } from './tabs';
import { Text } from './text';
import { createStylesHook } from './theme';
import { MIN_TOUCH_SIZE, radii } from './tokens';

interface SegmentedTabsProps<Value> {
  tabs: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedTabs<Value>({
  tabs,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <TabList style={styles.track}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Tab
            key={label}
            isSelected={isSelected}
            label={label}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onInverse' : 'textSecondary'}
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </Text>
          </Tab>
        );
      })}
    </TabList>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTab: { backgroundColor: colors.inverse },
}));
