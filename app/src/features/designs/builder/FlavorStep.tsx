import { suggestedFlavors, translatePreset } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Choice } from '../../../ui/Choice';
import { Grid } from '../../../ui/Grid';
import { Labelled } from '../../../ui/Labelled';
import { Text } from '../../../ui/Text';
import { space, useIsLargeText, useIsWide } from '../../../ui/theme';
import { t } from '../words';
import { CakeTextField } from './CakeTextField';
import { FlavorSlice } from './FlavorSlice';
import type { StepProps } from './steps';

export function FlavorStep({ design, onCakeChange }: StepProps): ReactNode {
  const isWide = useIsWide();
  const narrowColumnCount = useIsLargeText() ? 1 : 2;
  return (
    <>
      <Labelled label={t('flavor.suggestions')}>
        <Grid
          role="radiogroup"
          aria-label={t('flavor.suggestions')}
          columnCount={isWide ? 3 : narrowColumnCount}
        >
          {suggestedFlavors.map((flavor) => {
            const isSelected = flavor === design.cake.flavor;
            return (
              <Choice
                key={flavor}
                label={translatePreset(flavor)}
                selected={isSelected}
                onPress={() => onCakeChange({ flavor })}
                style={styles.option}
              >
                <FlavorSlice flavor={flavor} />
                <Text variant="label" color={isSelected ? 'accent' : 'text'} grow>
                  {translatePreset(flavor)}
                </Text>
              </Choice>
            );
          })}
        </Grid>
      </Labelled>
      <CakeTextField field="flavor" design={design} onCakeChange={onCakeChange} />
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexDirection: 'row', gap: space.sm, padding: space.sm },
});
