import { formatCoverImageKey, toyTypeSchema, type ToyType } from '@kids-stem/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../ui/icon';
import { PictureFrame } from '../../ui/picture-frame';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { MAX_CONTROL_FONT_SCALE, radii, selectPictureColor } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { computeColumnWidth, useColumnCount } from '../../ui/use-column-count';
import { StoredImage } from '../photos/stored-image';
import { TOY_TYPE_LABELS } from './rescue-text';

const MIN_TILE_WIDTH = 110;

interface ToyTypeGridProps {
  /** Shown first. */
  suggestedToyType: ToyType;
  selectedToyType: ToyType;
  onSelect: (toyType: ToyType) => void;
}

export function ToyTypeGrid({
  suggestedToyType,
  selectedToyType,
  onSelect,
}: ToyTypeGridProps): ReactElement {
  const styles = useStyles();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const toyTypes = [...new Set([suggestedToyType, ...toyTypeSchema.options])];

  return (
    <View role="radiogroup" aria-label="Kind of toy" style={styles.grid}>
      {toyTypes.map((toyType) => {
        const isSelected = toyType === selectedToyType;
        return (
          <View key={toyType} style={[styles.cell, { width: computeColumnWidth(columnCount) }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              label={TOY_TYPE_LABELS[toyType]}
              onPress={() => onSelect(toyType)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <PictureFrame color={selectPictureColor(toyType)} aspectRatio={4 / 3}>
                <StoredImage imageKey={formatCoverImageKey('toys', toyType)} />
              </PictureFrame>
              <View style={styles.name}>
                <Text variant="tag" align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                  {TOY_TYPE_LABELS[toyType]}
                </Text>
              </View>
              {isSelected && (
                <View style={styles.badge}>
                  <IconTile icon={Check} tone="inverse" size={28} />
                </View>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  tile: {
    flexGrow: 1,
    padding: 4,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  selectedTile: { borderColor: colors.primary },
  name: { minHeight: 38, justifyContent: 'center' },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
