import { describeProblem } from '@cake-market/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { useController, useFormState, type FieldValues, type Path } from 'react-hook-form';
import { Button, type ButtonProps } from './Button';
import { Stack } from './layout';
import { Notice } from './Notice';
import { Screen, type FrameProps } from './Screen';
import { TextField, type TextFieldProps } from './TextField';
import { useFinishedScreenGuard } from './useFinishedScreenGuard';
import type { Form } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';

interface FormProps<Values extends FieldValues> {
  form: Form<Values>;
}

/** The keyboard and autofill for each kind of input. */
const inputPropsByKind = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { secureTextEntry: true, autoComplete: 'current-password', autoCapitalize: 'none' },
  newPassword: { secureTextEntry: true, autoComplete: 'new-password', autoCapitalize: 'none' },
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  amount: { inputMode: 'decimal' },
} satisfies Record<string, Partial<TextFieldProps>>;

export function Field<Values extends FieldValues>({
  form,
  name,
  kind,
  ...props
}: FormProps<Values> &
  TextFieldProps & { name: Path<Values>; kind?: keyof typeof inputPropsByKind }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      {...(kind && inputPropsByKind[kind])}
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function SubmitButton<Values extends FieldValues>({
  form,
  ...button
}: FormProps<Values> & Omit<ButtonProps, 'onPress'>): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {form.problem && <Notice tone="danger" text={describeProblem(form.problem)} />}
      <Button needsConnection {...button} busy={isSubmitting} onPress={form.submit} />
    </>
  );
}

/** A custom `footer` must render its own `SubmitButton`. */
type FormFooterProps =
  { submitLabel: string; footer?: never } | { submitLabel?: never; footer: ReactNode };

/** A screen that is one form. Leaving it asks before dropping what was typed. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  footer,
  children,
  ...frame
}: PropsWithChildren<FormProps<Values> & FrameProps & FormFooterProps>): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  useLeaveGuard(form);
  useFinishedScreenGuard(isSubmitting);

  return (
    <Screen
      {...frame}
      footer={submitLabel ? <SubmitButton form={form} label={submitLabel} /> : footer}
    >
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}
