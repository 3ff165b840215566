import { suggestedFlavors, translatePreset } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { RadioChipGroup } from '../../../ui/ChipGroup';
import { t } from '../words';
import { CakeTextField } from './CakeTextField';
import type { StepProps } from './steps';

export function FlavorStep({ design, onCakeChange }: StepProps): ReactNode {
  return (
    <>
      <RadioChipGroup
        label={t('flavor.suggestions')}
        options={suggestedFlavors}
        value={design.cake.flavor}
        getLabel={translatePreset}
        onChange={(flavor) => onCakeChange({ flavor })}
      />
      <CakeTextField field="flavor" design={design} onCakeChange={onCakeChange} />
    </>
  );
}
