import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Tab, TabList } from '../../ui/tabs';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { MAX_CONTENT_WIDTH } from '../../ui/tokens';

const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'ideas', label: 'Ideas', icon: Lightbulb },
  { routeName: 'parts-box', label: 'Parts Box', icon: Package },
  { routeName: 'my-projects', label: 'My Projects', icon: Hammer },
];

export function TabLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;

  function openTab(routeName: string): void {
    // The selected tab's list scrolls to the top on this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <TabList style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 4) }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        return (
          <Tab
            key={routeName}
            isSelected={isSelected}
            label={label}
            onPress={() => openTab(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} size={24} color={color} />
            </View>
            <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Tab>
        );
      })}
    </TabList>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 4,
  },
  indicator: {
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
