import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { parseMeasurement } from './parse-measurement';

interface MeasurementFormProps {
  label: string;
  submitLabel: string;
  unit: string;
  onSubmit: (value: number) => void;
}

export function MeasurementForm({
  label,
  submitLabel,
  unit,
  onSubmit,
}: MeasurementFormProps): ReactElement {
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);

  function submitValue(): void {
    const measurement = parseMeasurement(text, unit);
    if (!measurement.ok) return setErrorText(measurement.errorText);
    Keyboard.dismiss();
    onSubmit(measurement.value);
  }

  return (
    <Column gap={8}>
      <TextField
        label={label}
        isNumeric
        inputMode="decimal"
        returnKeyType="done"
        value={text}
        errorText={errorText}
        onChangeText={setText}
        onSubmitEditing={submitValue}
        trailing={
          <View style={{ maxWidth: '50%', paddingRight: 10 }}>
            <Text variant="bodyStrong" color="textSecondary">
              {unit}
            </Text>
          </View>
        }
      />
      <Button label={submitLabel} variant="accent" onPress={submitValue} />
    </Column>
  );
}
