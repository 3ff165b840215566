import type { ReactNode } from 'react';
import { Chip } from '../../../ui/Choice';
import { Row } from '../../../ui/layout';
import { Labelled } from '../../../ui/TextField';

interface OptionChipsProps<Option> {
  label: string;
  hint?: string;
  role: 'radio' | 'checkbox';
  options: readonly Option[];
  selectedOptions: readonly (Option | null)[];
  getLabel: (option: Option) => string;
  onPress: (option: Option) => void;
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function OptionChips<Option extends string | number>({
  label,
  hint,
  role,
  options,
  selectedOptions,
  getLabel,
  onPress,
}: OptionChipsProps<Option>): ReactNode {
  return (
    <Labelled label={label} hint={hint}>
      <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role={role}
            label={getLabel(option)}
            selected={selectedOptions.includes(option)}
            onPress={() => onPress(option)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
