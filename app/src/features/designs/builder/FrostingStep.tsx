import {
  decorations,
  frostings,
  getDecorationLabel,
  getFrostingLabel,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckboxChipGroup } from '../../../ui/ChipGroup';
import { Choice } from '../../../ui/Choice';
import { Grid } from '../../../ui/Grid';
import { Labelled } from '../../../ui/Labelled';
import { Text } from '../../../ui/Text';
import { space, useIsLargeText } from '../../../ui/theme';
import { t } from '../words';
import type { StepProps } from './steps';

export function FrostingStep({ design: { cake }, onCakeChange }: StepProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Labelled label={t('field.frosting')}>
        <Grid role="radiogroup" aria-label={t('field.frosting')} columnCount={isLargeText ? 1 : 2}>
          {frostings.map((frosting) => {
            const isSelected = frosting === cake.frosting;
            const description = t(`frosting.${frosting}`);
            return (
              <Choice
                key={frosting}
                label={getFrostingLabel(frosting)}
                accessibilityHint={description}
                selected={isSelected}
                onPress={() => onCakeChange({ frosting: isSelected ? null : frosting })}
                style={styles.option}
              >
                <Text variant="label" color={isSelected ? 'accent' : 'text'}>
                  {getFrostingLabel(frosting)}
                </Text>
                <Text variant="caption" color="muted">
                  {description}
                </Text>
              </Choice>
            );
          })}
        </Grid>
      </Labelled>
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

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
