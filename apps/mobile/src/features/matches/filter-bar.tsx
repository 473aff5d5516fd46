import { MAX_AGE, MIN_AGE } from '@kids-stem/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Chip, ChipScroller } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { DIFFICULTY_LEVELS } from '../projects/project-facts';
import type { Filters } from './use-match-filters';

interface FilterDefinition {
  key: keyof Filters;
  title: string;
  options: { value: number | null; label: string }[];
}

const AGES = Array.from({ length: MAX_AGE - MIN_AGE + 1 }, (_, index) => MIN_AGE + index);

const FILTER_DEFINITIONS: FilterDefinition[] = [
  {
    key: 'age',
    title: 'How old is your builder?',
    options: [
      { value: null, label: 'Any age' },
      ...AGES.map((age) => ({ value: age, label: `Age ${age}` })),
    ],
  },
  {
    key: 'maxMinutes',
    title: 'How much time do you have?',
    options: [
      { value: null, label: 'Any time' },
      ...[15, 30, 45].map((minutes) => ({ value: minutes, label: `Up to ${minutes} min` })),
    ],
  },
  {
    key: 'difficulty',
    title: 'How much of a challenge?',
    options: [{ value: null, label: 'Any level' }, ...DIFFICULTY_LEVELS],
  },
];

interface FilterBarProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const [openFilter, setOpenFilter] = useState<FilterDefinition | null>(null);

  function selectOption(key: keyof Filters, value: number | null): void {
    setOpenFilter(null);
    onChange({ ...filters, [key]: value });
  }

  return (
    <>
      <ChipScroller>
        {FILTER_DEFINITIONS.map((filter) => (
          <Chip
            key={filter.key}
            text={
              filter.options.find(({ value }) => value === filters[filter.key])?.label ??
              filter.title
            }
            variant={filters[filter.key] === null ? 'plain' : 'selected'}
            trailingIcon={ChevronDown}
            onPress={() => setOpenFilter(filter)}
          />
        ))}
      </ChipScroller>
      {openFilter && (
        <Sheet title={openFilter.title} onClose={() => setOpenFilter(null)}>
          <Column gap={8} role="radiogroup">
            {openFilter.options.map(({ value, label }) => (
              <OptionCard
                key={label}
                role="radio"
                label={label}
                isSelected={value === filters[openFilter.key]}
                onPress={() => selectOption(openFilter.key, value)}
              >
                <Text variant="subheading">{label}</Text>
              </OptionCard>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
