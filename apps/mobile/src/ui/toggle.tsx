import Check from 'lucide-react-native/icons/check';
import { MotiView } from 'moti';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { createStylesHook } from './theme';
import { MIN_TOUCH_SIZE, radii } from './tokens';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 18;

interface ToggleProps {
  text: string;
  /** The name that screen readers announce. The default is `text`. */
  label?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose text is part of the touch target. */
export function Toggle({ text, label = text, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      style={styles.toggle}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <MotiView
          animate={{ translateX: isOn ? THUMB_TRAVEL : 0 }}
          transition={{ type: 'timing', duration: 150 }}
          style={styles.thumb}
        >
          {isOn && <Icon icon={Check} size={14} color="success" />}
        </MotiView>
      </View>
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.control },
  activeTrack: { backgroundColor: colors.success },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
}));
