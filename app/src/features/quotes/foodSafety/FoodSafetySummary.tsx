import type { FoodSafety, KitchenAnswer } from '@cake-market/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles, tones, useColors, type Tone } from '../../../ui/theme';
import { getIngredientLabel, getRestrictionLabel } from './labels';
import { VegMarkLabel } from './VegSymbol';
import { t } from './words';

function formatIngredients(answers: KitchenAnswer[]): string {
  return answers.map(({ ingredient }) => getIngredientLabel(ingredient)).join(', ');
}

function AnswerRow({ text, tone, icon }: { text: string; tone: Tone; icon: Glyph }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <Row align="flex-start" style={[styles.row, { backgroundColor }]}>
      <Icon glyph={icon} size={18} color={tones[tone].foreground} />
      <Text variant="small" grow>
        {text}
      </Text>
    </Row>
  );
}

export function FoodSafetySummary({ foodSafety }: { foodSafety: FoodSafety }): ReactNode {
  const styles = useStyles();
  const { confirmedRestrictions, kitchenAnswers, vegMark } = foodSafety;
  const restrictions = confirmedRestrictions.map(getRestrictionLabel).join(', ');
  const handled = formatIngredients(kitchenAnswers.filter(({ isHandled }) => isHandled));
  const notHandled = formatIngredients(kitchenAnswers.filter(({ isHandled }) => !isHandled));
  return (
    <Stack gap="none" style={styles.frame} role="group" aria-label={t('title')}>
      <Stack style={styles.row}>
        <VegMarkLabel vegMark={vegMark} />
      </Stack>
      {restrictions ? (
        <AnswerRow tone="success" icon={CircleCheck} text={t('confirmed', { restrictions })} />
      ) : null}
      {handled ? (
        <AnswerRow
          tone="warning"
          icon={TriangleAlert}
          text={t('handled', { ingredients: handled })}
        />
      ) : null}
      {notHandled ? (
        <AnswerRow
          tone="neutral"
          icon={ShieldCheck}
          text={t('notHandled', { ingredients: notHandled })}
        />
      ) : null}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
