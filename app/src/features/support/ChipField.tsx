import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { Chip } from '../../ui/Choice';
import { Row } from '../../ui/layout';
import { Labelled } from '../../ui/TextField';
import type { Form } from '../../ui/useForm';

interface ChipFieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
  label: string;
  options: { value: string; label: string }[];
}

export function ChipField<Values extends FieldValues>({
  form,
  name,
  label,
  options,
}: ChipFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={field.value === option.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
