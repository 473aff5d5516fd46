import type { BoundingBox } from '@kids-stem/domain';
import { Image } from 'expo-image';
import { MotiView } from 'moti';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useImageUri } from '../../account';
import { capitalizeText } from '../../ui/format-text';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useContentWidth } from '../../ui/use-content-width';
import type { DraftItem } from './confirm-draft';
import { LABEL_HEIGHT, layoutLabels, scaleBox, type Size } from './layout-labels';

const MAX_HEIGHT_RATIO = 0.42;

interface ScanPhotoProps {
  imageKey: string;
  items: DraftItem[];
  onSelectItem: (itemId: string) => void;
}

/** The scanned photo, with a box on each detected object and a label for each item. */
export function ScanPhoto({ imageKey, items, onSelectItem }: ScanPhotoProps): ReactElement | null {
  const styles = useStyles();
  const uri = useImageUri(imageKey);
  const window = useWindowDimensions();
  const maxWidth = useContentWidth();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  if (uri === null) return null;

  const width = Math.min(maxWidth, window.height * MAX_HEIGHT_RATIO * aspectRatio);
  const photoSize = { width, height: width / aspectRatio };
  const labels = layoutLabels(
    items.map(({ name, boundingBoxes }) => ({ text: capitalizeText(name), boundingBoxes })),
    photoSize,
  );

  return (
    <View style={[styles.photo, photoSize]}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={styles.fill}
      />
      {items.flatMap((item) =>
        item.boundingBoxes.map((box, boxIndex) => (
          <DetectionBox
            key={`${item.id}-${boxIndex}`}
            name={item.name}
            box={box}
            isAccessible={boxIndex === 0}
            photoSize={photoSize}
            onPress={() => onSelectItem(item.id)}
          />
        )),
      )}
      {labels.map(({ text, left, top, width: labelWidth }) => (
        <View key={text} aria-hidden style={[styles.label, { left, top, width: labelWidth }]}>
          <Text
            variant="tag"
            color="onAccent"
            align="center"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface DetectionBoxProps {
  name: string;
  box: BoundingBox;
  /** Screen readers need only one box of each item. */
  isAccessible: boolean;
  photoSize: Size;
  onPress: () => void;
}

function DetectionBox({
  name,
  box,
  isAccessible,
  photoSize,
  onPress,
}: DetectionBoxProps): ReactElement {
  const styles = useStyles();
  const rectangle = scaleBox(box, photoSize);
  const hitSlop = Math.max(0, MIN_TOUCH_SIZE - Math.min(rectangle.width, rectangle.height)) / 2;
  return (
    <Touchable
      label={`Show ${name} in the list`}
      accessible={isAccessible}
      aria-hidden={!isAccessible}
      tabIndex={isAccessible ? 0 : -1}
      hitSlop={hitSlop}
      onPress={onPress}
      style={[styles.box, rectangle]}
    >
      <MotiView
        from={{ opacity: 0, scale: 1.3 }}
        animate={{ opacity: 1, scale: 1 }}
        transition={{ type: 'timing', duration: 220 }}
        style={styles.outline}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  photo: {
    alignSelf: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  box: { position: 'absolute' },
  outline: {
    flex: 1,
    borderWidth: 2.5,
    borderRadius: 8,
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.scrim}`,
  },
  label: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
