import type { ReactNode } from 'react';
import { CakeTextField } from './CakeTextField';
import type { StepProps } from './steps';

export function ThemeStep({ design, onCakeChange }: StepProps): ReactNode {
  return (
    <>
      <CakeTextField optional field="theme" design={design} onCakeChange={onCakeChange} />
      <CakeTextField
        optional
        autoCorrect={false}
        field="message"
        design={design}
        onCakeChange={onCakeChange}
      />
    </>
  );
}
