import {updateDeviceState} from '../../support/deviceState';
import {test} from '../support/fixtures';
import {SEED_JOBS, SEED_PHONES} from '../support/seedData';

test('feed and job details', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.pro);
  await app.capturePages('list');
  await app.pressText(SEED_JOBS.newInFeed);
  await app.capturePages('job');
  await app.goBack();
  await app.pressText(SEED_JOBS.withThreeQuotes);
  await app.captureScreen('job-quoted');
  await app.pressButton('quote.withdraw');
  await app.captureScreen('job-withdraw');
  await app.closeSheet();
  await app.goBack();
  await updateDeviceState(app.page, {isOffline: true});
  await app.captureScreen('list-offline');
});

test('empty feed, then a live job without a Maps key', async ({openApp, factory, api}) => {
  const client = await factory.createClient();
  const app = await openApp(await factory.createPro(), {deviceState: {hasMapsKey: false}});
  await app.captureScreen('list-empty');
  await app.pressButton('offers.widenRadius');
  await app.captureScreen('widen-radius');
  await app.goBack();

  const job = await factory.createJob(client);
  await app.waitForToast();
  await app.captureScreen('list-live-job');
  await app.waitForToast('hidden');
  await app.pressText(job.title);
  await app.capturePages('job-no-photos-no-maps-key');

  await api.fetchJson('POST', `/jobs/${job.id}/cancel`, {user: client});
  await app.pressButton('quote.send');
  await app.waitForText('common.goBack');
  await app.captureScreen('job-unavailable');
});

test('job that no longer matches the trades', async ({openApp, factory, api}) => {
  const client = await factory.createClient();
  const job = await factory.createJob(client);
  const app = await openApp(await factory.createPro(), {hasLiveEvents: false});
  await app.getText(job.title).waitFor();

  const {title, urgency, exactLat, exactLng, addressText, district} = job;
  const data = {trade: 'electrical', title, urgency, exactLat, exactLng, addressText, district};
  await api.fetchJson('PUT', `/jobs/${job.id}`, {user: client, data});
  await app.pressText(job.title);
  await app.waitForText('common.unavailableTitle');
  await app.captureScreen('job-not-found');
});
