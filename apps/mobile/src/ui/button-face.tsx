import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { MAX_CONTROL_FONT_SCALE, radii, type ColorName } from './tokens';

const EDGE_HEIGHT = 4;
const HEIGHT_BY_SIZE = { regular: 56, large: 64 };

const COLORS_BY_VARIANT = {
  primary: { fill: 'primary', outline: 'primary', edge: 'primaryEdge', text: 'onPrimary' },
  accent: { fill: 'accent', outline: 'accent', edge: 'accentEdge', text: 'onAccent' },
  secondary: { fill: 'surface', outline: 'borderStrong', edge: 'borderStrong', text: 'text' },
  danger: { fill: 'danger', outline: 'danger', edge: 'dangerEdge', text: 'onPrimary' },
  disabled: { fill: 'disabled', outline: 'disabled', edge: 'disabled', text: 'textSecondary' },
} as const satisfies Record<string, Record<'fill' | 'outline' | 'edge' | 'text', ColorName>>;

export type ButtonSize = keyof typeof HEIGHT_BY_SIZE;
export type ButtonVariant = keyof typeof COLORS_BY_VARIANT;

interface ButtonFaceProps {
  variant: ButtonVariant;
  size: ButtonSize;
  isPressed: boolean;
  isLoading?: boolean;
  text?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Drawn behind the text and clipped to the face. */
  underlay?: ReactNode;
}

/** The appearance of a raised button: a face on an edge that compresses while pressed. */
export function ButtonFace({
  variant,
  size,
  isPressed,
  isLoading,
  text,
  icon,
  trailingIcon,
  underlay,
}: ButtonFaceProps): ReactElement {
  const colors = useColors();
  const colorNames = COLORS_BY_VARIANT[variant];
  return (
    <View style={styles.container}>
      <View style={[styles.edge, { backgroundColor: colors[colorNames.edge] }]} />
      <View
        style={[
          styles.face,
          {
            minHeight: HEIGHT_BY_SIZE[size] - EDGE_HEIGHT,
            minWidth: HEIGHT_BY_SIZE[size],
            backgroundColor: colors[colorNames.fill],
            borderColor: colors[colorNames.outline],
            transform: [{ translateY: isPressed ? EDGE_HEIGHT : 0 }],
          },
        ]}
      >
        {underlay}
        {isLoading && <ActivityIndicator aria-hidden color={colors[colorNames.text]} />}
        {icon && !isLoading && <Icon icon={icon} color={colorNames.text} />}
        {text !== undefined && (
          <Text
            variant="subheading"
            color={colorNames.text}
            align="center"
            selectable={false}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {text}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} color={colorNames.text} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: EDGE_HEIGHT },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.button,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 2,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
});
