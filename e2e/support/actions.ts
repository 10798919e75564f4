import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Presses a button, and then the button of the same name in the dialog that asks for confirmation. */
export async function pressAndConfirm(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Presses a button that starts a download, and returns the file. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Opens Settings and selects a language, whichever language is on screen. */
export async function selectLanguage(page: Page, languageName: string) {
  await page.getByRole('navigation').getByRole('tab').last().click();
  await page.locator('[aria-haspopup=dialog]').first().click();
  await page.getByRole('radio', { name: languageName }).click();
}

/** Presses each button in turn. Where a dialog repeats a name, its button is the last. */
export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

/** Presses a button that opens the file picker, and picks `files` in it. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await opening).setFiles(files);
}
