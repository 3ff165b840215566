import {
  estimateServings,
  estimateWeightKg,
  formatCakeServings,
  formatCakeSize,
  formatWeight,
  getMaxTiers,
  listStacks,
  sizes,
  type TierStack,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Choice } from '../../../ui/Choice';
import { Grid } from '../../../ui/Grid';
import { Labelled } from '../../../ui/Labelled';
import { Text } from '../../../ui/Text';
import { space, useIsLargeText } from '../../../ui/theme';
import { t } from '../words';
import { GuestCountField } from './GuestCountField';
import type { StepProps } from './steps';

interface StackChoicesProps extends StepProps {
  label: string;
  stacks: TierStack[];
  getName: (stack: TierStack) => string;
}

function StackChoices({
  label,
  stacks,
  getName,
  design: { cake },
  onCakeChange,
}: StackChoicesProps): ReactNode {
  const columnCount = useIsLargeText() ? 2 : stacks.length;
  return (
    <Labelled label={label}>
      <Grid role="radiogroup" aria-label={label} columnCount={columnCount}>
        {stacks.map((stack) => {
          const name = getName(stack);
          const dimensions = { ...stack, shape: cake.shape };
          const isSelected = cake.size === stack.size && cake.tiers === stack.tiers;
          return (
            <Choice
              key={name}
              label={t('size.option', { name, servings: formatCakeServings(dimensions) })}
              selected={isSelected}
              onPress={() => onCakeChange(stack)}
              style={styles.option}
            >
              <Text variant="heading" color={isSelected ? 'accent' : 'text'} center>
                {name}
              </Text>
              <Text variant="caption" center>
                {formatWeight(estimateWeightKg(dimensions))}
              </Text>
              <Text variant="caption" color="muted" center>
                {t('size.servings', { servings: estimateServings(dimensions) })}
              </Text>
            </Choice>
          );
        })}
      </Grid>
    </Labelled>
  );
}

export function SizeStep(props: StepProps): ReactNode {
  const { cake } = props.design;
  return (
    <>
      <GuestCountField {...props} />
      <StackChoices
        {...props}
        label={t('size.width')}
        stacks={sizes.map((size) => ({ size, tiers: Math.min(cake.tiers, getMaxTiers(size)) }))}
        getName={({ size }) => formatCakeSize({ size, tiers: 1 })}
      />
      {cake.size && (
        <StackChoices
          {...props}
          label={t('field.tiers')}
          stacks={listStacks(cake.size)}
          getName={({ tiers }) => t('size.tiers', { count: tiers })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, paddingVertical: space.sm } });
