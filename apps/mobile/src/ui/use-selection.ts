import { useState } from 'react';

/** The state of a group of checkboxes, which starts with nothing selected. */
export function useSelection<Value>(): [
  selectedValues: Value[],
  toggleValue: (value: Value) => void,
] {
  const [selectedValues, setSelectedValues] = useState<Value[]>([]);

  function toggleValue(value: Value): void {
    setSelectedValues((values) =>
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return [selectedValues, toggleValue];
}
