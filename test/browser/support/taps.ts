import type { Page } from '@playwright/test';

/** Counts the taps in `performSteps`. `fill` sends no pointer event, so focusing a field is a tap. */
export async function countTaps(page: Page, performSteps: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    const recordTap = () => (state.tapCount += 1);
    document.addEventListener('pointerdown', recordTap, { capture: true });
    document.addEventListener('focusin', ({ target }) => {
      if ((target as Element).matches('input, textarea')) recordTap();
    });
    return state;
  });
  await performSteps();
  return counter.evaluate(({ tapCount }) => tapCount);
}
