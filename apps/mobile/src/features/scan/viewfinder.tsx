import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PictureFrame } from '../../ui/picture-frame';
import { createStylesHook } from '../../ui/theme';

const INSET = 16;

const CORNER_STYLES = [
  { top: INSET, left: INSET, transform: [{ rotate: '0deg' }] },
  { top: INSET, right: INSET, transform: [{ rotate: '90deg' }] },
  { bottom: INSET, right: INSET, transform: [{ rotate: '180deg' }] },
  { bottom: INSET, left: INSET, transform: [{ rotate: '270deg' }] },
];

/** A picture with a camera's corner marks. It grows into the screen's free height. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <PictureFrame color="pictureBlue" radius="hero" flexGrow={1} minHeight={150} maxHeight={440}>
      {children}
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]} />
      ))}
    </PictureFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  corner: {
    position: 'absolute',
    width: 38,
    height: 38,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: 14,
    borderColor: colors.primary,
  },
}));
