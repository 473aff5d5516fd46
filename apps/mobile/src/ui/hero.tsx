import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useScreenPadding } from './screen';
import { useColors } from './theme';
import type { ColorName } from './tokens';

const CORNER_RADIUS = 36;

interface HeroProps {
  children: ReactNode;
  color: ColorName;
  /** The hero's height as a fraction of the window's. */
  heightRatio: number;
}

/** The picture area for `Screen`'s `hero`. */
export function Hero({ children, color, heightRatio }: HeroProps): ReactElement {
  const height = useWindowDimensions().height * heightRatio;
  const backgroundColor = useColors()[color];
  const paddingTop = useScreenPadding().top;
  return <View style={[styles.hero, { height, backgroundColor, paddingTop }]}>{children}</View>;
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: 20,
    paddingBottom: 8,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
