import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2;

/** Fills its parent. A pinch or a double tap zooms `children`, and a drag moves them while zoomed. */
export function ZoomArea({ children }: { children: ReactNode }): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  // Dragging stays disabled at scale 1, so that the screen can scroll.
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  const moveContent = (x: number, y: number): void => {
    'worklet';
    const maxX = (size.width * (scale.get() - 1)) / 2;
    const maxY = (size.height * (scale.get() - 1)) / 2;
    translateX.set(clamp(x, -maxX, maxX));
    translateY.set(clamp(y, -maxY, maxY));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = newScale / scale.get();
      // Scale about the focal point, measured from the center.
      const originX = focalX - size.width / 2;
      const originY = focalY - size.height / 2;
      scale.set(newScale);
      moveContent(
        originX + (translateX.get() - originX) * ratio,
        originY + (translateY.get() - originY) * ratio,
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) =>
      moveContent(translateX.get() + changeX, translateY.get() + changeY),
    );

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      translateX.set(withTiming(0));
      translateY.set(withTiming(0));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
