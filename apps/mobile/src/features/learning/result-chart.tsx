import { MotiView } from 'moti';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens';

const LABEL_WIDTH = 50;
const CHARACTER_WIDTH = 9;

interface Bar {
  label: string;
  value: number;
  color: ColorName;
}

interface ResultChartProps {
  /** A symbol such as "cm", or a regular plural such as "coins". */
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
    CHARACTER_WIDTH *
    fontScale *
    Math.max(...bars.map(({ value }) => formatMeasurement(value, unit).length));

  return (
    <Column gap={8}>
      {bars.map(({ label, value, color }) => {
        const percentage = maxValue === 0 ? 0 : (100 * value) / maxValue;
        return (
          <Row
            key={label}
            gap={0}
            accessible
            role="img"
            aria-label={`${label}: ${formatMeasurement(value, unit)}`}
          >
            <View style={{ width: LABEL_WIDTH * fontScale }}>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </View>
            <MotiView
              from={{ scaleX: 0 }}
              animate={{ scaleX: 1 }}
              transition={{ type: 'timing', duration: 400 }}
              style={[styles.bar, { flexGrow: percentage, backgroundColor: colors[color] }]}
            />
            <View style={[styles.value, { width: valueWidth }]}>
              <Text variant="captionStrong">{formatMeasurement(value, unit)}</Text>
            </View>
            <View style={{ flexGrow: 100 - percentage }} />
          </Row>
        );
      })}
    </Column>
  );
}

function formatMeasurement(value: number, unit: string): string {
  return `${value} ${value === 1 ? unit.replace(/([sxz]|[cs]h)es$|s$/, '$1') : unit}`;
}

const styles = StyleSheet.create({
  bar: { minWidth: 4, height: 20, borderRadius: 8, transformOrigin: 'left' },
  value: { maxWidth: '40%', marginLeft: 10 },
});
