import type { Page } from '@playwright/test';
import { createCompetition } from '../test/factories';
import { selectLanguage } from './support/actions';
import { readStorage } from './support/deviceState';
import { expect, test } from './support/fixtures';

async function getFirstTabSide(page: Page) {
  const box = await page.getByRole('navigation').getByRole('tab').first().boundingBox();
  return box!.x < page.viewportSize()!.width / 2 ? 'left' : 'right';
}

test('a selected theme overrides the device and survives a reload', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByRole('navigation')).toHaveCSS('background-color', 'rgb(15, 23, 42)');

  await page.getByRole('radio', { name: 'Light' }).click();
  await page.reload();

  await expect(page.getByRole('navigation')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('the text size goes up to 310%', async ({ page }) => {
  await page.goto('/settings');
  const largerButton = page.getByRole('button', { name: 'Larger text' });

  while (await largerButton.isEnabled()) await largerButton.click();

  await expect(page.getByText('Device language')).toHaveCSS('font-size', `${15 * 3.1}px`);
});

test('the layout direction follows the selected language on an Arabic device', async ({ openDevice }) => {
  const page = await openDevice({ locale: 'ar-QA' });
  await page.goto('/settings');
  await expect.poll(() => getFirstTabSide(page)).toBe('right');

  await selectLanguage(page, 'English');
  await expect.poll(() => getFirstTabSide(page)).toBe('left');

  await selectLanguage(page, 'العربية');
  await expect.poll(() => getFirstTabSide(page)).toBe('right');
});

test('the arrow keys and Space select an option', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).focus();

  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Space');

  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('a dialog holds the keyboard focus and returns it on Escape', async ({ page }) => {
  await page.goto('/settings');
  const openButton = page.getByRole('main').getByRole('button', { name: 'Forget this device' });
  await openButton.press('Enter');

  for (let pressCount = 0; pressCount < 6; pressCount += 1) {
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');

  await expect(openButton).toBeFocused();
});

test('Forget this device erases the follows, the cache and the device id', async ({ page, server }) => {
  const { competition, path } = await createCompetition(server);
  await page.goto(`${path}/results`);
  await page.getByRole('button', { name: 'Follow Sierra Open' }).click();
  const deviceId = await page.evaluate(() => JSON.parse(localStorage['loadcall.device']).state.deviceId);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Forget this device' }).click();
  const reload = page.waitForEvent('load');
  await page.getByRole('dialog').getByRole('button', { name: 'Forget this device' }).click();
  await reload;

  const storedText = await readStorage(page);
  expect(storedText).not.toContain(competition.id);
  expect(storedText).not.toContain(deviceId);
});
