import type { KitchenAnswer } from '@cake-market/contract';
import { accountAtom } from '../../../platform/accountStorage';

/** The baker's latest answer for each ingredient, from the quotes she sent on this device. */
export const savedKitchenAnswersAtom = accountAtom<KitchenAnswer[]>('kitchenAnswers', []);

/** An answer in `updates` replaces the one in `answers` for the same ingredient. */
export function mergeKitchenAnswers(
  answers: KitchenAnswer[],
  updates: KitchenAnswer[],
): KitchenAnswer[] {
  const updatedIngredients = updates.map(({ ingredient }) => ingredient);
  return [
    ...answers.filter(({ ingredient }) => !updatedIngredients.includes(ingredient)),
    ...updates,
  ];
}
