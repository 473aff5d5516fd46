import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from './theme';
import { radii } from './tokens';

interface SkeletonProps {
  /** Says what is loading, for screen readers. */
  label: string;
  children: ReactNode;
}

/** A pulsing group of `SkeletonBlock`s in the shape of the content that is loading. */
export function Skeleton({ label, children }: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <MotiView
      accessible
      role="progressbar"
      aria-label={label}
      from={{ opacity: 0.55 }}
      animate={{ opacity: 1 }}
      transition={{ type: 'timing', duration: 700, loop: !isMotionReduced }}
      style={{ gap: 12 }}
    >
      {children}
    </MotiView>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width }: SkeletonBlockProps): ReactElement {
  return (
    <View
      style={{ height, width, borderRadius: radii.picture, backgroundColor: useColors().border }}
    />
  );
}
