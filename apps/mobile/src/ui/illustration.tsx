import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { radii, type ColorName } from './tokens';

const illustrationAssets = require.context('../../assets/illustrations', false, /\.webp$/);

export type IllustrationName =
  'balloon-racer' | 'broken-toy' | 'empty-box' | 'materials-group' | 'pro-group' | 'tools-group';

interface IllustrationProps {
  name: IllustrationName;
  /** Draws a disc of this color behind the illustration. */
  discColor?: ColorName;
}

/** A decorative bundled illustration that fills its parent. */
export function Illustration({ name, discColor }: IllustrationProps): ReactElement {
  return (
    <View aria-hidden style={styles.fill}>
      {discColor && <Disc color={discColor} />}
      <Image
        source={illustrationAssets<number>(`./${name}.webp`)}
        accessibilityLabel=""
        contentFit="contain"
        style={styles.fill}
      />
    </View>
  );
}

/** A centered circle as tall as its parent, drawn behind its siblings. */
export function Disc({ color }: { color: ColorName }): ReactElement {
  return <View style={[styles.disc, { backgroundColor: useColors()[color] }]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    height: '100%',
    aspectRatio: 1,
    borderRadius: radii.pill,
  },
});
