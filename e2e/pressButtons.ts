import type { Page } from '@playwright/test';

/** Presses each button in turn. Where a dialog repeats a name, its button is the last. */
export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}
