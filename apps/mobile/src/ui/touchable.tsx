import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The name that screen readers announce. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every flat control: it requires a label and dims while pressed. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
    />
  );
}
