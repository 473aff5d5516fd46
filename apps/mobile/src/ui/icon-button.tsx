import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { createStylesHook } from './theme';
import { MIN_TOUCH_SIZE, radii } from './tokens';
import { Touchable } from './touchable';

const ICON_COLOR_BY_VARIANT = {
  surface: 'text',
  primary: 'onPrimary',
  plain: 'textSecondary',
  inverse: 'onInverse',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLOR_BY_VARIANT;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.button, styles[variant]]}>
      <Icon icon={icon} color={ICON_COLOR_BY_VARIANT[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, boxShadow: `0 2px 4px ${colors.shadow}` },
  primary: { backgroundColor: colors.primary },
  plain: {},
  inverse: {},
}));
