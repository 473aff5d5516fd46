import { MotiView } from 'moti';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';

const CONFETTI_COLORS = ['#7B61FF', '#FFC633', '#14B8A6', '#F8695A', '#3B8BFF'];
const PIECE_COUNT = 28;
const ASPECT_RATIO = 1.55;

// The golden angle spreads any number of pieces evenly around the center.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const distance = 0.72 + (0.28 * index) / PIECE_COUNT;
  return {
    x: Math.cos(index * GOLDEN_ANGLE) * distance * ASPECT_RATIO,
    y: Math.sin(index * GOLDEN_ANGLE) * distance,
    rotate: `${index * 47}deg`,
    width: 7 + (index % 3) * 2,
    height: 8 + (index % 4) * 3,
    backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
  };
});

/** Pieces that burst from the center of the parent once and stay within `radius` vertically. */
export function Confetti({ radius }: { radius: number }): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      {PIECES.map(({ x, y, rotate, ...shape }, index) => (
        <MotiView
          key={index}
          from={{ translateX: 0, translateY: 0, rotate: '0deg' }}
          animate={{ translateX: x * radius, translateY: y * radius, rotate }}
          transition={{
            type: 'timing',
            duration: 1100,
            delay: 150 + index * 12,
            easing: Easing.out(Easing.exp),
          }}
          style={[styles.piece, shape]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', borderRadius: 3 },
});
