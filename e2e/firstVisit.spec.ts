import { LANGUAGES } from '@loadcall/shared/constants/languages';
import { createManifestDesk } from '../test/manifestFactories';
import { MAX_FIRST_VISIT_BYTE_COUNT, recordDownloads, sumByteCounts } from './support/firstVisit';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/serviceWorker';

const ON_DEMAND_FILE_PATTERN = new RegExp(
  `pdf|zxing|arabic|cyrillic|^(staffScreens|${LANGUAGES.join('|')})-`,
);

test.use({ serviceWorkers: 'allow' });

test("a follower's first visit stays within its size limit and loads nothing that is on demand", async ({
  page,
  server,
}) => {
  const desk = await createManifestDesk(server, { name: 'Łódź Accuracy Cup' });
  await desk.addLoad({ aircraft: 'CASA 212' });
  const downloads = recordDownloads(server);

  await page.goto(`${desk.path}/manifest`);
  await expect(page.getByText('CASA 212')).toBeVisible();
  await waitForServiceWorker(page);

  expect([...downloads.keys()].filter((fileName) => ON_DEMAND_FILE_PATTERN.test(fileName))).toEqual([]);
  expect(downloads.has('sw.js')).toBe(true);
  expect(sumByteCounts(downloads)).toBeLessThanOrEqual(MAX_FIRST_VISIT_BYTE_COUNT);
});
