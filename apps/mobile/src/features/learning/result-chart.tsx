import { MotiView } from 'moti';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens';

const LABEL_WIDTH = 44;
const DIGIT_WIDTH = 10;
const BAR_HEIGHT = 20;

interface Bar {
  label: string;
  value: number;
  color: ColorName;
}

interface ResultChartProps {
  unit: string;
  predictedValue: number | null;
  measurements: number[];
}

export function ResultChart({
  unit,
  predictedValue,
  measurements,
}: ResultChartProps): ReactElement | null {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const bars: Bar[] = measurements.map((value, index) => ({
    label: `Try ${index + 1}`,
    value,
    color: index === measurements.length - 1 ? 'primary' : 'primarySoft',
  }));
  if (predictedValue !== null)
    bars.unshift({ label: 'Guess', value: predictedValue, color: 'accent' });
  if (bars.length === 0) return null;

  const maxValue = Math.max(...bars.map(({ value }) => value));
  // Every value gets the same width, so that all bars share one scale.
  const valueWidth =
    DIGIT_WIDTH * fontScale * Math.max(...bars.map(({ value }) => String(value).length));

  return (
    <Column gap={8}>
      {bars.map(({ label, value, color }) => (
        <Row key={label} accessible role="img" aria-label={`${label}: ${value} ${unit}`}>
          <View style={{ width: LABEL_WIDTH * fontScale }}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
          <Column fill>
            <MotiView
              from={{ scaleX: 0 }}
              animate={{ scaleX: 1 }}
              transition={{ type: 'timing', duration: 400 }}
              style={{
                width: `${maxValue === 0 ? 0 : (100 * value) / maxValue}%`,
                minWidth: 4,
                height: BAR_HEIGHT,
                borderRadius: 8,
                backgroundColor: colors[color],
                transformOrigin: 'left',
              }}
            />
          </Column>
          <View style={{ width: valueWidth }}>
            <Text variant="captionStrong" align="right">
              {value}
            </Text>
          </View>
        </Row>
      ))}
      <Text variant="caption" color="textSecondary" align="right" aria-hidden>
        {unit}
      </Text>
    </Column>
  );
}
