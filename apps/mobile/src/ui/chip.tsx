import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { createStylesHook } from './theme';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const TEXT_COLOR_BY_VARIANT = {
  plain: 'text',
  selected: 'onInverse',
  tinted: 'primaryText',
} as const;

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  text: string;
  /** The name that screen readers announce. The default is `text`. */
  label?: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLOR_BY_VARIANT;
  trailingIcon?: LucideIcon;
}

export function Chip({
  text,
  label = text,
  onPress,
  variant = 'plain',
  trailingIcon,
  ...accessibilityProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = TEXT_COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.chip, styles[variant]]}
      {...accessibilityProps}
    >
      <Text variant="captionStrong" color={color}>
        {text}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

interface ChoiceChipProps {
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice group. */
export function ChoiceChip({ text, isSelected, onPress }: ChoiceChipProps): ReactElement {
  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      text={text}
      variant={isSelected ? 'selected' : 'plain'}
      onPress={onPress}
    />
  );
}

/** A row of chips that scrolls horizontally to the screen's edges. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 15,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  plain: { backgroundColor: colors.surface, borderColor: colors.border },
  selected: { backgroundColor: colors.inverse, borderColor: colors.inverse },
  tinted: { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollerContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
}));
