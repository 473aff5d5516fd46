import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './layout';
import { createStylesHook } from './theme';
import { radii } from './tokens';
import { Touchable } from './touchable';

interface OptionCardProps {
  /** `radio` for one choice of several, `checkbox` for an independent choice. */
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Laid out in a row next to the selection mark. */
  children: ReactNode;
}

export function OptionCard({
  role,
  label,
  isSelected,
  onPress,
  children,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const unselectedMark = <Icon icon={Circle} size={24} color="control" />;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles[role]]}
    >
      {role === 'radio' &&
        (isSelected ? <Icon icon={CircleDot} size={24} color="primaryText" /> : unselectedMark)}
      <Row fill gap={12}>
        {children}
      </Row>
      {role === 'checkbox' &&
        (isSelected ? <Icon icon={CircleCheck} size={24} color="success" /> : unselectedMark)}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    backgroundColor: colors.surface,
    borderColor: colors.surface,
    borderWidth: 2,
    borderRadius: radii.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  radio: { borderColor: colors.primary },
  checkbox: { borderColor: colors.success },
}));
