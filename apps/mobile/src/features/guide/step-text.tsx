import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { fontFamilies } from '../../ui/tokens';

// A metric length with its optional conversion, such as "3 cm (1¼ in)" or "8 × 16 cm".
const LENGTH_PATTERN = /(\d[\d.]*(?: (?:×|by) [\d.]+)? [cm]?m\b(?: \([^)]*\))?)/;

const SPACE_BEFORE_UNIT = / (?=([cm]?m|in|ft)\b)/g;
const NO_BREAK_SPACE = '\u00A0';

interface StepTextProps {
  text: string;
  variant: 'guide' | 'guideLarge';
}

/** A step's instruction with its lengths emphasized. */
export function StepText({ text, variant }: StepTextProps): ReactElement {
  const lengthStyle = { fontFamily: fontFamilies.strong, color: useColors().primaryText };
  // split() puts each captured length at an odd index.
  const segments = text.split(LENGTH_PATTERN);
  return (
    <Text variant={variant}>
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <NativeText key={index} style={lengthStyle}>
            {segment.replace(SPACE_BEFORE_UNIT, NO_BREAK_SPACE)}
          </NativeText>
        ),
      )}
    </Text>
  );
}
