import type { Page } from '@playwright/test';

/** Marks the cake veg and confirms every restriction. The kitchen handles `handledIngredients`. */
export async function answerFoodSafety(page: Page, handledIngredients = ['Egg']) {
  await page.getByRole('radio', { name: 'Veg', exact: true }).click();
  for (const checkbox of await page.getByRole('checkbox', { name: /^I confirm/ }).all()) {
    await checkbox.click();
  }
  const kitchenQuestion = page.getByRole('group', { name: /^Does your kitchen/ });
  for (const row of await kitchenQuestion.getByRole('radiogroup').all()) {
    const isHandled = handledIngredients.includes(await row.getAttribute('aria-label'));
    await row.getByRole('radio', { name: isHandled ? 'Yes' : 'No' }).click();
  }
}
