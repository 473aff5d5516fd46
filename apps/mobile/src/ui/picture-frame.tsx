import type { ReactElement, ReactNode } from 'react';
import { View, type FlexStyle } from 'react-native';
import { useColors } from './theme';
import { radii, type ColorName } from './tokens';

interface PictureFrameProps extends Pick<
  FlexStyle,
  'width' | 'height' | 'aspectRatio' | 'minHeight' | 'maxHeight' | 'flexGrow'
> {
  color: ColorName;
  radius?: keyof typeof radii;
  children: ReactNode;
}

/** A tinted, rounded area that clips the picture inside it. */
export function PictureFrame({
  color,
  radius = 'picture',
  children,
  ...dimensions
}: PictureFrameProps): ReactElement {
  const backgroundColor = useColors()[color];
  return (
    <View
      style={[dimensions, { backgroundColor, borderRadius: radii[radius], overflow: 'hidden' }]}
    >
      {children}
    </View>
  );
}

/** Positions its children over the top-left corner of a `PictureFrame`. */
export function PictureOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      style={{
        position: 'absolute',
        top: 10,
        left: 10,
        right: 10,
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 6,
        pointerEvents: 'none',
      }}
    >
      {children}
    </View>
  );
}
