import type { ReactElement } from 'react';
import { ChoiceChip } from './chip';
import { Column, Row } from './layout';
import { Text } from './text';

interface ChoiceGroupProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  labelVariant?: 'captionStrong' | 'bodyStrong';
}

/** A labelled single choice, with one chip for each entry of `labelsByValue`. */
export function ChoiceGroup<Value extends string>({
  label,
  labelsByValue,
  selectedValue,
  onSelect,
  labelVariant = 'captionStrong',
}: ChoiceGroupProps<Value>): ReactElement {
  const values = Object.keys(labelsByValue) as Value[];
  return (
    <Column gap={8}>
      <Text variant={labelVariant}>{label}</Text>
      <Row role="radiogroup" aria-label={label} wrap>
        {values.map((value) => (
          <ChoiceChip
            key={value}
            text={labelsByValue[value]}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </Row>
    </Column>
  );
}
