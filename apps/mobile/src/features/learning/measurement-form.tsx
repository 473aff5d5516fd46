import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { parseMeasurement } from './parse-measurement';

export interface MeasurementFormHandle {
  /** Submits any typed text. Returns false when the field still holds text that was not stored. */
  submitPendingText: () => boolean;
}

interface MeasurementFormProps {
  ref: Ref<MeasurementFormHandle>;
  label: string;
  submitLabel: string;
  unit: string;
  /** Returns whether `value` was stored. */
  onSubmit: (value: number) => boolean;
}

export function MeasurementForm({
  ref,
  label,
  submitLabel,
  unit,
  onSubmit,
}: MeasurementFormProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);

  function submitValue(): boolean {
    const measurement = parseMeasurement(text, unit);
    if (!measurement.ok) {
      setErrorText(measurement.errorText);
      // Focusing scrolls the field and its error into view.
      inputRef.current?.focus();
      return false;
    }
    Keyboard.dismiss();
    return onSubmit(measurement.value);
  }

  useImperativeHandle(ref, () => ({
    submitPendingText: () => text.trim() === '' || submitValue(),
  }));

  return (
    <Column gap={8}>
      <TextField
        ref={inputRef}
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
