import type { Page } from '@playwright/test';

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
