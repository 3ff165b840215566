import type { Page } from '@playwright/test';
import { matchLabel, matchLabelPrefix } from './labels';

/** Marks the cake veg and confirms every restriction. The kitchen handles `handledIngredients`. */
export async function answerFoodSafety(page: Page, handledIngredients = ['Egg']) {
  await page.getByRole('radio', { name: matchLabelPrefix(page, 'Veg') }).click();
  const confirmation = matchLabelPrefix(page, 'I confirm: {{restriction}}', { restriction: '' });
  for (const checkbox of await page.getByRole('checkbox', { name: confirmation }).all()) {
    await checkbox.click();
  }
  const kitchenQuestion = page.getByRole('group', {
    name: matchLabelPrefix(page, 'Does your kitchen also handle these?'),
  });
  for (const row of await kitchenQuestion.getByRole('radiogroup').all()) {
    const label = await row.getAttribute('aria-label');
    const isHandled = handledIngredients.some((name) => matchLabel(page, name).test(label));
    await row.getByRole('radio', { name: matchLabel(page, isHandled ? 'Yes' : 'No') }).click();
  }
}
