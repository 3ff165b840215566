import type { ReactNode } from 'react';
import { ChoiceRow } from './Choice';
import type { Glyph } from './Icon';
import { Stack } from './layout';

interface RadioRowGroupProps<Option> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option[];
  getRowProps: (option: Option) => { label: string; detail?: string; icon?: Glyph };
  value: Option | undefined;
  onChange: (option: Option) => void;
  disabled?: boolean;
}

export function RadioRowGroup<Option extends string>({
  label,
  options,
  getRowProps,
  value,
  onChange,
  disabled,
}: RadioRowGroupProps<Option>): ReactNode {
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceRow
          key={option}
          {...getRowProps(option)}
          selected={option === value}
          disabled={disabled}
          onPress={() => onChange(option)}
        />
      ))}
    </Stack>
  );
}
