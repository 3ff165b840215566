import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { CheckboxChipGroup, RadioChipGroup, type ChipGroupProps } from './ChipGroup';
import type { Form } from './useForm';

interface ChipFieldProps<Values extends FieldValues, Option> extends Omit<
  ChipGroupProps<Option>,
  'error'
> {
  form: Form<Values>;
  name: Path<Values>;
  /** The field holds an array of options. */
  multiple?: boolean;
}

export function ChipField<Values extends FieldValues, Option extends string | number>({
  form,
  name,
  multiple,
  ...groupProps
}: ChipFieldProps<Values, Option>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const Group = multiple ? CheckboxChipGroup<Option> : RadioChipGroup<Option>;
  return (
    <Group
      {...groupProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
