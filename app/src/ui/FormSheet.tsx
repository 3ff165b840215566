import type { Schema } from '@cake-market/contract';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from './Button';
import { SubmitButton } from './Form';
import { Sheet } from './Sheet';
import { useForm, type Form } from './useForm';

interface SheetForm<Values extends FieldValues> extends Form<Values> {
  isSheetOpen: boolean;
  openSheet: () => void;
  closeSheet: () => void;
}

/** The state of a `FormSheet`. Closing the sheet keeps the input, and a successful submit closes it. */
export function useSheetForm<Values extends FieldValues, Parsed>(
  schema: Schema<Values, Parsed>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (values: Parsed) => Promise<unknown>,
): SheetForm<Values> {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function submitAndClose(values: Parsed): Promise<void> {
    await onSubmit(values);
    setIsSheetOpen(false);
  }

  const form = useForm(schema, defaultValues, submitAndClose, { isVisible: isSheetOpen });
  return {
    ...form,
    isSheetOpen,
    openSheet: () => setIsSheetOpen(true),
    closeSheet: () => setIsSheetOpen(false),
  };
}

interface FormSheetProps<Values extends FieldValues> {
  form: SheetForm<Values>;
  title: string;
  submitButton: Pick<ButtonProps, 'label' | 'kind' | 'disabled'>;
  /** Adds a second button that closes the sheet. */
  dismissLabel?: string;
}

/** Renders nothing until `form.openSheet` is called. */
export function FormSheet<Values extends FieldValues>({
  form,
  title,
  submitButton,
  dismissLabel,
  children,
}: PropsWithChildren<FormSheetProps<Values>>): ReactNode {
  if (!form.isSheetOpen) return null;
  return (
    <Sheet
      title={title}
      onClose={form.closeSheet}
      footer={
        <>
          <SubmitButton form={form} {...submitButton} />
          {dismissLabel ? (
            <Button kind="quiet" label={dismissLabel} onPress={form.closeSheet} />
          ) : null}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
