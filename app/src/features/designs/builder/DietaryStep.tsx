import { allergens, dietaryFlags, getAllergenLabel, getDietaryLabel } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { CheckboxChipGroup } from '../../../ui/ChipGroup';
import { t } from '../words';
import type { StepProps } from './steps';

export function DietaryStep({ design: { cake }, onCakeChange }: StepProps): ReactNode {
  return (
    <>
      <CheckboxChipGroup
        label={t('field.dietary')}
        options={dietaryFlags}
        getLabel={getDietaryLabel}
        value={cake.dietary}
        onChange={(dietary) => onCakeChange({ dietary })}
      />
      <CheckboxChipGroup
        label={t('field.allergens')}
        hint={t('allergens.help')}
        options={allergens}
        getLabel={getAllergenLabel}
        value={cake.allergens}
        onChange={(selected) => onCakeChange({ allergens: selected })}
      />
    </>
  );
}
