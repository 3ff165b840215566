import {
  decorations,
  frostings,
  getDecorationLabel,
  getFrostingLabel,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { CheckboxChipGroup, RadioChipGroup } from '../../../ui/ChipGroup';
import { t } from '../words';
import type { StepProps } from './steps';

export function FrostingStep({ design: { cake }, onCakeChange }: StepProps): ReactNode {
  return (
    <>
      <RadioChipGroup
        label={t('field.frosting')}
        options={frostings}
        getLabel={getFrostingLabel}
        value={cake.frosting}
        onChange={(frosting) =>
          onCakeChange({ frosting: frosting === cake.frosting ? null : frosting })
        }
      />
      <CheckboxChipGroup
        label={t('field.decorations')}
        options={decorations}
        getLabel={getDecorationLabel}
        value={cake.decorations}
        onChange={(selected) => onCakeChange({ decorations: selected })}
      />
    </>
  );
}
