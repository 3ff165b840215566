import { formatCakeSize, suggestStack, toLatinDigits } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { t } from '../words';
import type { StepProps } from './steps';

function parseGuestCount(input: string): number | undefined {
  const digits = toLatinDigits(input).trim();
  return /^0*[1-9]\d*$/.test(digits) ? Number(digits) : undefined;
}

export function GuestCountField({
  design: { cake },
  onCakeChange,
}: Pick<StepProps, 'design' | 'onCakeChange'>): ReactNode {
  const [input, setInput] = useState('');

  function changeInput(text: string): void {
    setInput(text);
    const guestCount = parseGuestCount(text);
    const stack = guestCount && suggestStack(guestCount, cake.shape);
    if (stack) onCakeChange(stack);
  }

  function getFeedback(): Pick<TextFieldProps, 'hint' | 'error'> {
    if (!input.trim()) return { hint: t('size.guests.help') };
    const guestCount = parseGuestCount(input);
    if (!guestCount) return { error: t('size.guests.invalid') };
    const stack = suggestStack(guestCount, cake.shape);
    if (!stack) return { error: t('size.guests.tooMany') };
    return { hint: t('size.guests.suggestion', { guestCount, size: formatCakeSize(stack) }) };
  }

  return (
    <TextField
      {...getFeedback()}
      optional
      label={t('size.guests')}
      inputMode="numeric"
      returnKeyType="done"
      value={input}
      onChangeText={changeInput}
    />
  );
}
