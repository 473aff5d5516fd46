import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { Touchable, type TouchableProps } from './touchable';

// iOS has no trait for the roles `tablist` and `tab`. VoiceOver reads a tab bar's buttons as tabs.
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabList(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  // View flattening would move the tabs out of the view that has the role.
  return <View {...TAB_LIST_PROPS} collapsable={false} {...props} />;
}

export function Tab({
  isSelected,
  ...touchableProps
}: TouchableProps & { isSelected: boolean }): ReactElement {
  return <Touchable role={TAB_ROLE} aria-selected={isSelected} {...touchableProps} />;
}
