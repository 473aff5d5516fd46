import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';
import { textStyles, type ColorName, type TextVariant } from './tokens';

// Text scales with the system setting up to this size, so that one word of a title fits a line.
const MAX_SCALED_FONT_SIZE = 44;

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const textStyle = textStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textStyle.fontSize}
      {...textProps}
      style={[
        textStyle,
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
      ]}
    />
  );
}

/** Text that screen readers announce as a heading. */
export function Heading({ variant = 'heading', ...textProps }: TextProps): ReactElement {
  return <Text role="heading" variant={variant} {...textProps} />;
}
