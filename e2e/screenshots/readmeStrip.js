import path from 'node:path';
import {test} from './support/fixtures';
import {OUTPUT_DIRECTORY} from './support/paths';
import {renderPhoneRow} from './support/phoneRow';
import {SEED_JOBS, SEED_PHONES} from './support/seedData';

test.use({deviceScaleFactor: 1.5});

// To update the README, copy the output to `docs/images/screens.png`.
test('README strip', async ({openApp, openSeedApp, page}) => {
  const signedOutApp = await openApp();
  const welcome = await signedOutApp.takeScreenshot();

  const clientApp = await openSeedApp(SEED_PHONES.client);
  await clientApp.pressText(SEED_JOBS.withThreeQuotes);
  const comparison = await clientApp.takeScreenshot();
  await clientApp.pressText(clientApp.t('hire.hire'));
  const hireSheet = await clientApp.takeScreenshot();

  const proApp = await openSeedApp(SEED_PHONES.pro);
  const feed = await proApp.takeScreenshot();

  const arabicApp = await openSeedApp(SEED_PHONES.arabicClient, {locale: 'ar'});
  await arabicApp.page.emulateMedia({colorScheme: 'dark'});
  await arabicApp.pressText(SEED_JOBS.inArabic);
  const arabicComparison = await arabicApp.takeScreenshot();

  const screens = [welcome, comparison, hireSheet, feed, arabicComparison].map(image => ({image}));
  await renderPhoneRow(page, screens, path.join(OUTPUT_DIRECTORY, 'screens.png'));
});
