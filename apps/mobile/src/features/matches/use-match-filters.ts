import { ageSchema } from '@kids-stem/domain';
import { useState } from 'react';
import { defineStoredValue, useStoredValue } from '../../account';
import { useLocalEdit } from '../../ui/use-local-edit';

export interface Filters {
  age: number | null;
  maxMinutes: number | null;
  difficulty: number | null;
}

export const NO_FILTERS: Filters = { age: null, maxMinutes: null, difficulty: null };

const ageFilterValue = defineStoredValue({
  key: 'ageFilter',
  schema: ageSchema.nullable(),
  defaultValue: null,
});

/** The age filter is stored on the device. The other filters last as long as the screen. */
export function useMatchFilters(): [filters: Filters, setFilters: (filters: Filters) => void] {
  const [age, setAge] = useStoredValue(ageFilterValue);
  const [filters, setFilters] = useState(NO_FILTERS);
  const runEdit = useLocalEdit();

  function changeFilters(newFilters: Filters): void {
    setFilters(newFilters);
    runEdit(() => setAge(newFilters.age));
  }

  return [{ ...filters, age }, changeFilters];
}
