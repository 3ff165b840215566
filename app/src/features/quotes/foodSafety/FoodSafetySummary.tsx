import type { FoodSafety, KitchenAnswer } from '@cake-market/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { radius, space, themedStyles } from '../../../ui/theme';
import { getIngredientLabel, getRestrictionLabel } from './labels';
import { VegMarkLabel } from './VegSymbol';
import { t } from './words';

function formatIngredients(answers: KitchenAnswer[]): string {
  return answers.map(({ ingredient }) => getIngredientLabel(ingredient)).join(', ');
}

export function FoodSafetySummary({ foodSafety }: { foodSafety: FoodSafety }): ReactNode {
  const styles = useStyles();
  const { confirmedRestrictions, kitchenAnswers, vegMark } = foodSafety;
  const restrictions = confirmedRestrictions.map(getRestrictionLabel).join(', ');
  const handled = formatIngredients(kitchenAnswers.filter(({ isHandled }) => isHandled));
  const notHandled = formatIngredients(kitchenAnswers.filter(({ isHandled }) => !isHandled));
  return (
    <Stack gap="xs" role="group" aria-label={t('title')}>
      <Stack style={styles.vegMark}>
        <VegMarkLabel vegMark={vegMark} />
      </Stack>
      {restrictions ? (
        <Notice tone="success" icon={CircleCheck} text={t('confirmed', { restrictions })} />
      ) : null}
      {handled ? (
        <Notice tone="warning" icon={TriangleAlert} text={t('handled', { ingredients: handled })} />
      ) : null}
      {notHandled ? (
        <Notice icon={ShieldCheck} text={t('notHandled', { ingredients: notHandled })} />
      ) : null}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  vegMark: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
}));
