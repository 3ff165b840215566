import {
  describeProblem,
  findFoodSafetyProblems,
  listAllowedVegMarks,
  listExcludedIngredients,
  type Cake,
  type FoodSafetyDraft,
  type Problem,
  type VegMark,
} from '@cake-market/contract';
import {
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow, Chip, Choice, ChoiceIndicator } from '../../../ui/Choice';
import { useScrollToView } from '../../../ui/FormScrollView';
import { Row, Section, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { toggleValue } from '../../../ui/toggleValue';
import { mergeKitchenAnswers } from './kitchenAnswers';
import { getIngredientLabel, getRestrictionLabel, getVegMarkLabel } from './labels';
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

function AllergenCheckboxes({ cake, value, onChange }: AnswerProps): ReactNode {
  return cake.allergens.map((allergen) => {
    const confirmedRestrictions = toggleValue(value.confirmedRestrictions, allergen);
    return (
      <CheckboxRow
        key={allergen}
        label={t('form.confirm', { restriction: getRestrictionLabel(allergen) })}
        selected={value.confirmedRestrictions.includes(allergen)}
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

/** Each option also states and confirms `cake.dietary`. Allergens have their own checkboxes. */
function VegMarkChoices({ cake, value, onChange }: AnswerProps): ReactNode {
  const dietaryLabels = cake.dietary.map(getRestrictionLabel).join(', ');
  const confirmation = dietaryLabels && t('form.confirm', { restriction: dietaryLabels });

  function selectVegMark(vegMark: VegMark): void {
    const confirmedRestrictions = [...new Set([...value.confirmedRestrictions, ...cake.dietary])];
    onChange({ ...value, vegMark, confirmedRestrictions });
  }

  return listAllowedVegMarks(cake).map((vegMark) => (
    <Choice
      key={vegMark}
      label={[getVegMarkLabel(vegMark), confirmation].filter(Boolean).join('. ')}
      selected={value.vegMark === vegMark}
      onPress={() => selectVegMark(vegMark)}
      style={styles.vegMark}
    >
      <VegMarkLabel grow vegMark={vegMark}>
        {confirmation ? <Text variant="strong">{confirmation}</Text> : null}
      </VegMarkLabel>
      <ChoiceIndicator selected={value.vegMark === vegMark} />
    </Choice>
  ));
}

interface FoodSafetyFieldsProps extends AnswerProps {
  showsErrors: boolean;
  /** The form calls `focus` when an answer is missing, which scrolls the section into view. */
  ref: Ref<{ focus: () => void }>;
}

export function FoodSafetyFields({ showsErrors, ref, ...props }: FoodSafetyFieldsProps): ReactNode {
  const { cake, value } = props;
  const containerRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  useImperativeHandle(ref, () => ({ focus: (): void => scrollToView(containerRef.current) }), [
    scrollToView,
  ]);

  const problems = showsErrors ? findFoodSafetyProblems(cake, value) : {};
  const areAllergensConfirmed = cake.allergens.every((allergen) =>
    value.confirmedRestrictions.includes(allergen),
  );
  return (
    <View ref={containerRef} collapsable={false}>
      <Section title={t('title')}>
        <Question
          label={t(cake.dietary.length ? 'form.vegMarkWithDietary' : 'form.vegMark')}
          problem={problems.vegMark}
        >
          <VegMarkChoices {...props} />
        </Question>
        {cake.allergens.length > 0 && (
          <Question
            label={t('form.allergens')}
            problem={areAllergensConfirmed ? undefined : problems.confirmedRestrictions}
          >
            <AllergenCheckboxes {...props} />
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
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  vegMark: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
