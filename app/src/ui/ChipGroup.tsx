import type { ReactNode } from 'react';
import { Chip } from './Choice';
import { Labelled } from './Labelled';
import { Row } from './layout';
import { toggleValue } from './toggleValue';

interface OptionProps<Option> {
  options: readonly Option[];
  getLabel: (option: Option) => string;
}

export interface ChipGroupProps<Option> extends OptionProps<Option> {
  label: string;
  hint?: string;
  error?: string;
}

interface SingleSelection<Option> {
  value: Option | null;
  /** Also called when the selected option is pressed again. */
  onChange: (option: Option) => void;
}

interface MultipleSelection<Option> {
  value: readonly Option[];
  onChange: (options: Option[]) => void;
}

export function RadioChipGroup<Option extends string | number>({
  options,
  getLabel,
  value,
  onChange,
  ...labelProps
}: ChipGroupProps<Option> & SingleSelection<Option>): ReactNode {
  return (
    <Labelled {...labelProps}>
      <Row wrap role="radiogroup" aria-label={labelProps.label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={getLabel(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Labelled>
  );
}

/** Renders no label or container, so that the parent chooses between wrapping and scrolling. */
export function CheckboxChips<Option extends string | number>({
  options,
  getLabel,
  value,
  onChange,
}: OptionProps<Option> & MultipleSelection<Option>): ReactNode {
  return options.map((option) => (
    <Chip
      key={option}
      role="checkbox"
      label={getLabel(option)}
      selected={value.includes(option)}
      onPress={() => onChange(toggleValue(value, option))}
    />
  ));
}

export function CheckboxChipGroup<Option extends string | number>({
  label,
  hint,
  error,
  ...chipProps
}: ChipGroupProps<Option> & MultipleSelection<Option>): ReactNode {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Row wrap role="group" aria-label={label}>
        <CheckboxChips {...chipProps} />
      </Row>
    </Labelled>
  );
}
