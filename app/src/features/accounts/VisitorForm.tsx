import { describeProblem } from '@cake-market/contract';
import { atom } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/theme';
import type { Form } from '../../ui/useForm';
import { IllustratedCard } from './IllustratedCard';
import { t } from './words';

/** Carries the address from screen to screen, and keeps it out of the browser's history. */
export const typedEmailAtom = atom('');

interface VisitorFormProps<Values extends FieldValues> {
  form: Form<Values>;
  title: string;
  submitLabel: string;
}

/** The frame of each way in. Its button works offline too, since trying is how to find out. */
export function VisitorForm<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  children,
}: PropsWithChildren<VisitorFormProps<Values>>): ReactNode {
  const isWide = useIsWide();
  const { problem } = form;
  const footer = (
    <>
      {problem && (
        <Notice
          tone="danger"
          title={problem.code === 'unreachable' ? t('signIn.unreachable') : undefined}
          text={describeProblem(problem)}
        />
      )}
      <Button label={submitLabel} busy={form.formState.isSubmitting} onPress={form.submit} />
    </>
  );
  if (isWide) {
    return (
      <Screen wide title={title}>
        <IllustratedCard>
          {children}
          {footer}
        </IllustratedCard>
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={footer}>
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}
