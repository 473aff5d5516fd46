import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from './theme';
import { radii, type Spacing } from './tokens';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  gap?: Spacing;
  padding?: Spacing;
}

export function Card({ children, gap = 12, padding = 16 }: CardProps): ReactElement {
  return <View style={[useStyles().card, { gap, padding }]}>{children}</View>;
}

interface PressableCardProps extends CardProps {
  /** Screen readers announce this instead of the children, so it covers all that the card says. */
  label: string;
  onPress: () => void;
}

export function PressableCard({
  children,
  label,
  onPress,
  gap = 12,
  padding = 12,
}: PressableCardProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} style={[useStyles().card, { gap, padding }]}>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
