import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStylesHook } from './theme';
import { MIN_TOUCH_SIZE, radii } from './tokens';
import { Touchable } from './touchable';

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
    <View role="tablist" style={styles.track}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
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
          </Touchable>
        );
      })}
    </View>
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
