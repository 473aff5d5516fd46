import Hand from 'lucide-react-native/icons/hand';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../platform/services-context';
import { ButtonFace } from './button-face';
import { createStylesHook } from './theme';

export const HOLD_DURATION_MS = 1500;
const RELEASE_DURATION_MS = 150;

const CONFIRM_ACTION = { name: 'confirm', label: 'Confirm that a grown-up did this step' };

interface HoldButtonProps {
  onConfirm: () => void;
}

/**
 * Confirms an adult step after a continuous hold of HOLD_DURATION_MS, or through an explicit
 * screen-reader action. One hold confirms once.
 */
export function HoldButton({ onConfirm }: HoldButtonProps): ReactElement {
  const styles = useStyles();
  const { device } = useServices();
  const [isHolding, setIsHolding] = useState(false);
  // Pressable drops onPressOut between taps less than 130 ms apart, so every press restarts the timer.
  const [pressCount, setPressCount] = useState(0);

  function confirmStep(): void {
    setIsHolding(false);
    device.playHaptic('success');
    onConfirm();
  }

  function startHold(): void {
    setIsHolding(true);
    setPressCount((count) => count + 1);
    device.playHaptic('tap');
  }

  const completeHold = useEffectEvent(confirmStep);
  useEffect(() => {
    if (!isHolding) return;
    const timer = setTimeout(completeHold, HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHolding, pressCount]);

  // The fill reports progress, so it also runs when the system asks for reduced motion.
  const fillStyle = useAnimatedStyle(() => {
    const scaleX = withTiming(isHolding ? 1 : 0, {
      duration: isHolding ? HOLD_DURATION_MS : RELEASE_DURATION_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    return { transform: [{ scaleX }] };
  });

  return (
    <Pressable
      role="button"
      aria-label="Grown-up: hold here"
      accessibilityHint="Press and hold, or use the confirm action."
      accessibilityActions={[CONFIRM_ACTION]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === CONFIRM_ACTION.name) confirmStep();
      }}
      onPressIn={startHold}
      onPressOut={() => setIsHolding(false)}
    >
      <ButtonFace
        variant="accent"
        size="large"
        isPressed={isHolding}
        icon={Hand}
        text={isHolding ? 'Keep holding…' : 'Grown-up: hold\u00A0here'}
        underlay={<Animated.View style={[styles.fill, fillStyle]} />}
      />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.accentStrong,
    transformOrigin: 'left',
  },
}));
