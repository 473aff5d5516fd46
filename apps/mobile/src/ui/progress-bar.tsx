import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook } from './theme';
import { radii } from './tokens';

interface ProgressBarProps {
  label: string;
  value: number;
  maxValue: number;
  height?: number;
}

export function ProgressBar({
  label,
  value,
  maxValue,
  height = 10,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = (100 * value) / maxValue;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.track, { height }]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.success },
}));
