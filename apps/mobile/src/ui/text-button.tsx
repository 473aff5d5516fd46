import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, type ColorName } from './tokens';
import { Touchable } from './touchable';
import { usePendingAction } from './use-pending-action';

interface TextButtonProps {
  label: string;
  /** Presses are ignored while a returned promise is pending. */
  onPress: () => unknown;
  icon?: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primaryText',
  isDisabled = false,
}: TextButtonProps): ReactElement {
  const { isPending, runAction } = usePendingAction(onPress);
  const isInactive = isDisabled || isPending;
  const textColor = isInactive ? 'textSecondary' : color;
  return (
    <Touchable label={label} onPress={runAction} disabled={isInactive} style={styles.button}>
      {icon && <Icon icon={icon} size={20} color={textColor} />}
      <Text
        variant="bodyStrong"
        color={textColor}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
