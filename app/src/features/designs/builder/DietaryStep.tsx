import { allergens, dietaryFlags, getAllergenLabel, getDietaryLabel } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { t } from '../words';
import { OptionChips, toggleValue } from './OptionChips';
import type { StepProps } from './steps';

export function DietaryStep({ design: { cake }, onCakeChange }: StepProps): ReactNode {
  return (
    <>
      <OptionChips
        role="checkbox"
        label={t('field.dietary')}
        options={dietaryFlags}
        selectedOptions={cake.dietary}
        getLabel={getDietaryLabel}
        onPress={(flag) => onCakeChange({ dietary: toggleValue(cake.dietary, flag) })}
      />
      <OptionChips
        role="checkbox"
        label={t('field.allergens')}
        hint={t('allergens.help')}
        options={allergens}
        selectedOptions={cake.allergens}
        getLabel={getAllergenLabel}
        onPress={(allergen) => onCakeChange({ allergens: toggleValue(cake.allergens, allergen) })}
      />
    </>
  );
}
