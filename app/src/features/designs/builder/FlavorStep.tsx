import { suggestedFlavors } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { t } from '../words';
import { CakeTextField } from './CakeTextField';
import { OptionChips } from './OptionChips';
import type { StepProps } from './steps';

export function FlavorStep({ design, onCakeChange }: StepProps): ReactNode {
  return (
    <>
      <OptionChips
        role="radio"
        label={t('flavor.suggestions')}
        options={suggestedFlavors}
        selectedOptions={[design.cake.flavor]}
        getLabel={(flavor) => flavor}
        onPress={(flavor) => onCakeChange({ flavor })}
      />
      <CakeTextField field="flavor" design={design} onCakeChange={onCakeChange} />
    </>
  );
}
