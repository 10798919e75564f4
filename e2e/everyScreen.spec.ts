import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { readCatalogue } from './support/catalogue';
import { startDemoMeet, type DemoMeet } from './support/demoMeet';
import { seedStore } from './support/deviceState';
import { expect, test as baseTest } from './support/fixtures';
import { findLayoutProblems } from './support/layoutProblems';
import { SCREEN_GROUPS } from './support/screenList';
import { visitScreens } from './support/screenTour';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from './support/viewports';

const ROUTES_DIRECTORY = new URL('../expo-app/app', import.meta.url);
const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const RAW_TEXT_PATTERNS = [
  new RegExp(`\\b(${Object.keys(readCatalogue('en')).join('|')})\\.[a-z]\\w+`, 'g'),
  /[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f-]{22}/g,
  /\{\{.*?\}\}|\b(undefined|null|NaN|Invalid Date)\b|\[object /g,
];
const IGNORED_CONSOLE_PREFIXES = [
  'Service Worker registration blocked by Playwright',
  // FlashList's sticky header requests the native driver on every platform.
  'Animated: `useNativeDriver` is not supported',
];

const test = baseTest.extend<object, { demo: DemoMeet }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const demo = await startDemoMeet();
      await use(demo);
      await demo.server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  server: ({ demo }, use) => use(demo.server),
});

async function findAxeViolations(page: Page) {
  // Legacy mode runs in the page itself, where the default opens a second page for every screen.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

/** Lists translation keys, ids and unfilled placeholders in the text and the screen reader's labels. */
async function findRawTexts(page: Page) {
  const pageText = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel);
    return [document.title, document.body.innerText, ...labels].join('\n');
  });
  return RAW_TEXT_PATTERNS.flatMap((pattern) => pageText.match(pattern) ?? []);
}

function collectConsoleMessages(page: Page) {
  const messages: string[] = [];
  page.on('console', (message) => {
    const isIgnored = IGNORED_CONSOLE_PREFIXES.some((prefix) => message.text().startsWith(prefix));
    if (!isIgnored) messages.push(`${message.text()} ${message.location().url}`);
  });
  return messages;
}

/** Makes virtualized lists render their last rows. */
function scrollToEnd(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('main div, [role=dialog] div'))
      element.scrollTop = element.scrollHeight;
  });
}

baseTest('every route file is in the list of screens', () => {
  const routes = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/(_layout|\+native-intent)\.tsx$/.test(file))
    .map((file) => file.replace(/\.tsx$/, ''));

  const listedRoutes = SCREEN_GROUPS.flatMap(({ screens }) => screens.map(({ route }) => route));

  expect(new Set(listedRoutes)).toEqual(new Set(routes));
});

for (const options of [
  { colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { colorScheme: 'light', viewport: WIDE_VIEWPORT },
] as const) {
  test.describe(`in the ${options.colorScheme} theme at ${options.viewport.width} wide`, () => {
    test.use(options);
    test.slow();

    for (const group of SCREEN_GROUPS) {
      test(`${group.name} have no axe violation, raw text or console message`, async ({ page, demo }) => {
        const consoleMessages = collectConsoleMessages(page);

        for await (const { screenName } of visitScreens(page, demo, group)) {
          expect.soft(await page.getByText('Retry', { exact: true }).count(), screenName).toBe(0);
          expect.soft(await findAxeViolations(page), screenName).toEqual([]);
          expect.soft(await findRawTexts(page), screenName).toEqual([]);
          expect.soft(consoleMessages.splice(0), screenName).toEqual([]);
        }
      });
    }
  });
}

for (const language of ['de', 'ar']) {
  test.describe(`with the largest text in ${language} at 320 wide`, () => {
    test.use({ viewport: { width: 320, height: 640 } });
    test.slow();

    for (const group of SCREEN_GROUPS) {
      test(`${group.name} show all of their text`, async ({ page, demo }) => {
        await seedStore(page, 'settings', { language, textScale: 3.1 });

        for await (const { screenName, waitUntilIdle } of visitScreens(page, demo, group)) {
          expect.soft(await page.evaluate(findLayoutProblems), screenName).toEqual([]);
          await scrollToEnd(page);
          await waitUntilIdle();
          expect.soft(await page.evaluate(findLayoutProblems), `the end of ${screenName}`).toEqual([]);
          expect.soft(await findRawTexts(page), screenName).toEqual([]);
        }
      });
    }
  });
}
