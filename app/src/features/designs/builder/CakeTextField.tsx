import { Cake, cakeLimits, describeProblem, parse, translatePreset } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { getFieldProblems } from '../designView';
import { t } from '../words';
import type { StepProps, textFields } from './steps';

interface CakeTextFieldProps
  extends
    Pick<StepProps, 'design' | 'onCakeChange'>,
    Pick<TextFieldProps, 'optional' | 'multiline' | 'autoCorrect'> {
  field: (typeof textFields)[number];
}

export function CakeTextField({
  field,
  design: { cake },
  onCakeChange,
  ...inputProps
}: CakeTextFieldProps): ReactNode {
  const [rawText, setRawText] = useState('');
  // A save trims the text. Displaying the saved value would delete a space that was just typed.
  const isRawTextCurrent = parse(Cake.get(field), rawText) === cake[field];
  const hasPresets = field === 'flavor' || field === 'theme';
  const savedText = hasPresets ? translatePreset(cake[field]) : cake[field];
  const problem = getFieldProblems(cake)[field];

  function changeText(text: string): void {
    setRawText(text);
    onCakeChange({ [field]: text });
  }

  return (
    <TextField
      {...inputProps}
      label={t(`field.${field}`)}
      hint={t(`help.${field}`)}
      limit={cakeLimits[field]}
      error={problem && describeProblem(problem)}
      value={isRawTextCurrent ? rawText : savedText}
      onChangeText={changeText}
    />
  );
}
