import { MotiView } from 'moti';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../platform/services-context';
import { Confetti } from './confetti';
import { Disc } from './illustration';

const MAX_HEIGHT = 240;
const HEIGHT_RATIO = 0.3;

/** Makes a picture spring out of a disc, with confetti and a haptic. */
export function CelebrationPicture({ children }: { children: ReactNode }): ReactElement {
  const { device } = useServices();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * HEIGHT_RATIO);

  useEffect(() => device.playHaptic('success'), [device]);

  return (
    <View style={{ height }}>
      <Disc color="accentSoft" />
      <Confetti radius={height / 2} />
      <MotiView
        from={{ scale: 0.4 }}
        animate={{ scale: 1 }}
        transition={{ type: 'spring', damping: 12, stiffness: 140, mass: 1 }}
        style={{ flex: 1 }}
      >
        {children}
      </MotiView>
    </View>
  );
}
