import {
  describeProblem,
  findFoodSafetyProblems,
  listAllowedVegMarks,
  listExcludedIngredients,
  listRestrictions,
  type Cake,
  type FoodSafetyDraft,
  type Problem,
} from '@cake-market/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckboxRow, Chip, Choice } from '../../../ui/Choice';
import { Icon } from '../../../ui/Icon';
import { Row, Section, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { toggleValue } from '../../../ui/toggleValue';
import { mergeKitchenAnswers } from './kitchenAnswers';
import { getIngredientLabel, getRestrictionLabel } from './labels';
import { VegMarkLabel } from './VegSymbol';
import { t } from './words';

interface AnswerProps {
  cake: Cake;
  value: FoodSafetyDraft;
  onChange: (value: FoodSafetyDraft) => void;
}

function Question({
  label,
  problem,
  children,
}: PropsWithChildren<{ label: string; problem?: Problem }>): ReactNode {
  useAnnouncement(problem && `${label}: ${describeProblem(problem)}`);

  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      {children}
      {problem && (
        <Text variant="small" color="danger" role="alert">
          {describeProblem(problem)}
        </Text>
      )}
    </Stack>
  );
}

function RestrictionCheckboxes({ cake, value, onChange }: AnswerProps): ReactNode {
  return listRestrictions(cake).map((restriction) => {
    const isConfirmed = value.confirmedRestrictions.includes(restriction);
    const confirmedRestrictions = toggleValue(value.confirmedRestrictions, restriction);
    return (
      <CheckboxRow
        key={restriction}
        label={t('form.confirm', { restriction: getRestrictionLabel(restriction) })}
        selected={isConfirmed}
        onPress={() => onChange({ ...value, confirmedRestrictions })}
      />
    );
  });
}

function KitchenAnswerRows({ cake, value, onChange }: AnswerProps): ReactNode {
  return listExcludedIngredients(cake).map((ingredient) => {
    const label = getIngredientLabel(ingredient);
    const answer = value.kitchenAnswers.find((other) => other.ingredient === ingredient);
    function setAnswer(isHandled: boolean): void {
      const kitchenAnswers = mergeKitchenAnswers(value.kitchenAnswers, [{ ingredient, isHandled }]);
      onChange({ ...value, kitchenAnswers });
    }
    return (
      <Row key={ingredient} role="radiogroup" aria-label={label}>
        <Text grow>{label}</Text>
        {[true, false].map((isHandled) => (
          <Chip
            key={String(isHandled)}
            label={t(isHandled ? 'form.yes' : 'form.no')}
            selected={answer?.isHandled === isHandled}
            onPress={() => setAnswer(isHandled)}
          />
        ))}
      </Row>
    );
  });
}

function VegMarkChoices({ cake, value, onChange }: AnswerProps): ReactNode {
  return listAllowedVegMarks(cake).map((vegMark) => (
    <Choice
      key={vegMark}
      label={t(`vegMark.${vegMark}`)}
      selected={value.vegMark === vegMark}
      onPress={() => onChange({ ...value, vegMark })}
      style={styles.vegMark}
    >
      <VegMarkLabel grow vegMark={vegMark} />
      {value.vegMark === vegMark && <Icon glyph={CircleCheck} size={22} color="accent" />}
    </Choice>
  ));
}

export function FoodSafetyFields({
  showsErrors,
  ...props
}: AnswerProps & { showsErrors: boolean }): ReactNode {
  const { cake, value } = props;
  const problems = showsErrors ? findFoodSafetyProblems(cake, value) : {};
  return (
    <Section title={t('title')}>
      {listRestrictions(cake).length > 0 && (
        <Question label={t('form.restrictions')} problem={problems.confirmedRestrictions}>
          <RestrictionCheckboxes {...props} />
        </Question>
      )}
      {listExcludedIngredients(cake).length > 0 && (
        <Question label={t('form.kitchen')} problem={problems.kitchenAnswers}>
          <KitchenAnswerRows {...props} />
          <Text variant="small" color="muted">
            {t('form.kitchen.hint')}
          </Text>
        </Question>
      )}
      <Question label={t('form.vegMark')} problem={problems.vegMark}>
        <VegMarkChoices {...props} />
      </Question>
    </Section>
  );
}

const styles = StyleSheet.create({
  vegMark: { flexDirection: 'row', paddingHorizontal: space.lg, paddingVertical: space.sm },
});
