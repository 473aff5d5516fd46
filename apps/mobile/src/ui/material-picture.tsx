import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import { radii, selectPictureColor } from './tokens';

const materialAssets = require.context('../../assets/materials', false, /\.webp$/);
const materialAssetKeys = new Set(materialAssets.keys());
const UNKNOWN_ASSET_KEY = './unknown.webp';

interface MaterialPictureProps {
  /** A material or tool id. Null or an id without a picture shows the generic picture. */
  materialId: string | null;
  size: number;
  hasBackground?: boolean;
}

/** A decorative picture of a material or tool. The text next to it carries the name. */
export function MaterialPicture({
  materialId,
  size,
  hasBackground = true,
}: MaterialPictureProps): ReactElement {
  const colors = useColors();
  const requestedKey = `./${materialId}.webp`;
  const assetKey = materialAssetKeys.has(requestedKey) ? requestedKey : UNKNOWN_ASSET_KEY;
  const backgroundStyle = {
    padding: size / 14,
    borderRadius: Math.min(radii.picture, size / 3.5),
    backgroundColor: colors[selectPictureColor(assetKey)],
  };
  return (
    <View aria-hidden style={[{ width: size, height: size }, hasBackground && backgroundStyle]}>
      <Image
        source={materialAssets<number>(assetKey)}
        accessibilityLabel=""
        recyclingKey={assetKey}
        contentFit="contain"
        style={{ flex: 1 }}
      />
    </View>
  );
}
