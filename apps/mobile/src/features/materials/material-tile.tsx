import type { ReactElement } from 'react';
import { View } from 'react-native';
import { capitalizeText } from '../../ui/format-text';
import { MaterialPicture } from '../../ui/material-picture';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { MAX_CONTROL_FONT_SCALE, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export const MIN_TILE_WIDTH = 92;

interface MaterialTileProps {
  materialId: string;
  name: string;
  label: string;
  /** Shown as a badge when above 0. */
  quantity: number;
  onPress: () => void;
}

export function MaterialTile({
  materialId,
  name,
  label,
  quantity,
  onPress,
}: MaterialTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={quantity > 0 ? `You have ${quantity}` : undefined}
      onPress={onPress}
      style={[styles.tile, quantity > 0 && styles.pickedTile]}
    >
      <MaterialPicture materialId={materialId} size={68} />
      <View style={styles.name}>
        <Text variant="tag" align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {capitalizeText(name)}
        </Text>
      </View>
      {quantity > 0 && (
        <View style={styles.badge}>
          <Tag tone="inverse" label={`×${quantity}`} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    paddingTop: 8,
    paddingHorizontal: 2,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  pickedTile: { borderColor: colors.primary },
  name: { minHeight: 40, justifyContent: 'center' },
  badge: { position: 'absolute', top: -6, right: -6 },
}));
