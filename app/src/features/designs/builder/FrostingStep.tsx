import {
  decorations,
  frostings,
  getDecorationLabel,
  getFrostingLabel,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { t } from '../words';
import { OptionChips, toggleValue } from './OptionChips';
import type { StepProps } from './steps';

export function FrostingStep({ design: { cake }, onCakeChange }: StepProps): ReactNode {
  return (
    <>
      <OptionChips
        role="radio"
        label={t('field.frosting')}
        options={frostings}
        selectedOptions={[cake.frosting]}
        getLabel={getFrostingLabel}
        onPress={(frosting) =>
          onCakeChange({ frosting: frosting === cake.frosting ? null : frosting })
        }
      />
      <OptionChips
        role="checkbox"
        label={t('field.decorations')}
        options={decorations}
        selectedOptions={cake.decorations}
        getLabel={getDecorationLabel}
        onPress={(decoration) =>
          onCakeChange({ decorations: toggleValue(cake.decorations, decoration) })
        }
      />
    </>
  );
}
