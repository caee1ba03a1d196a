import {updateDeviceState} from '../../support/deviceState';
import {test} from '../support/fixtures';
import {SEED_JOBS, SEED_PHONES} from '../support/seedData';

test('three quotes and the hire sheet', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.client);
  await app.pressText(SEED_JOBS.withThreeQuotes);
  await app.capturePages('quotes-three');
  await app.pressButton('comparison.readNote');
  await app.captureScreen('quotes-note');
  await app.closeSheet();

  await app.pressText(SEED_JOBS.withThreeQuotes);
  await app.captureScreen('summary-expanded');
  await app.pressButton('media.photoPosition', {position: 1, total: 2});
  await app.captureScreen('summary-photo-viewer');
  await app.pressButton('common.close');
  await app.pressText(SEED_JOBS.withThreeQuotes);

  await app.pressText(app.t('hire.hire'));
  await app.captureScreen('hire');
  await updateDeviceState(app.page, {isOffline: true});
  await app.pressButton('hire.confirm');
  await app.captureScreen('hire-offline');
});

test('one quote, seven quotes, loading and error', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.client);
  await app.pressText(SEED_JOBS.withOneQuote);
  await app.captureScreen('quotes-one');
  await app.goBack();
  await app.pressText(SEED_JOBS.withSevenQuotes);
  await app.selectOption('pro.rating');
  await app.captureScreen('quotes-seven-by-rating');
  await app.goBack();

  await app.network.failRequests('/jobs/*/quotes');
  await app.pressText(SEED_JOBS.withThreeQuotes);
  await app.captureScreen('quotes-error');
  await app.network.suspendRequests('/jobs/*/quotes');
  await app.pressButton('common.tryAgain');
  await app.captureScreen('quotes-loading');
});

test('live quote and withdrawal', async ({openApp, factory, api}) => {
  const client = await factory.createClient();
  const firstPro = await factory.createPro();
  const secondPro = await factory.createPro({displayName: 'Yusuf Saleh'});
  const job = await factory.createJob(client);
  const quote = await factory.createQuote(firstPro, job);
  const app = await openApp(client);
  await app.pressText(job.title);
  await app.captureScreen('live-quote-absent');

  await factory.createQuote(secondPro, job, {price: 220});
  await app.waitForText('comparison.newOffers', {count: 1});
  await app.captureScreen('live-quote-arrived');

  await app.pressText(app.t('hire.hire'));
  await api.fetchJson('POST', `/quotes/${quote.id}/withdraw`, {user: firstPro});
  await app.waitForText('errors.quote_unavailable');
  await app.captureScreen('hire-unavailable');
});

test('pro profile from a quote', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.client);
  await app.pressText(SEED_JOBS.withSevenQuotes);
  await app.pressText('Imran Khalid');
  await app.captureScreen('pro-profile');
  await app.pressButton('pro.seeAll', {total: 9});
  await app.captureScreen('pro-profile-all-photos');
  await app.pressButton('media.photoPosition', {position: 2, total: 9});
  await app.captureScreen('pro-profile-photo-viewer');
  await app.pressButton('common.close');
  await app.goBack();
  await app.pressText('Yusuf Saleh');
  await app.captureScreen('pro-profile-new');
  await app.goBack();
  await app.pressText('Oasis Home Maintenance');
  await app.captureScreen('pro-profile-company');
});
