import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useColors } from './theme';
import { radii } from './tokens';

// A constant, since new prop objects restart a moti loop from its current value.
const PULSE_ANIMATION = {
  from: { opacity: 1 },
  animate: { opacity: 0.55 },
  transition: { type: 'timing', duration: 700, loop: true },
} as const;

interface SkeletonProps {
  /** Says what is loading, for screen readers. */
  label: string;
  children: ReactNode;
}

/** A pulsing group of `SkeletonBlock`s in the shape of the content that is loading. */
export function Skeleton({ label, children }: SkeletonProps): ReactElement {
  return (
    <MotiView
      accessible
      role="progressbar"
      aria-label={label}
      {...PULSE_ANIMATION}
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
