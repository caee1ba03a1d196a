import {updateDeviceState} from '../../support/deviceState';
import {test} from '../support/fixtures';
import {SEED_JOBS, SEED_PHONES} from '../support/seedData';

test('job list', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.client);
  await app.capturePages('list');

  await app.network.suspendRequests('/jobs*');
  await app.network.reloadWithoutCache();
  await app.getControl('progressbar', 'common.loading').waitFor();
  await app.captureScreen('list-loading');

  await app.network.failRequests('/jobs*');
  await app.network.reloadWithoutCache();
  await app.waitForText('common.loadFailed');
  await app.captureScreen('list-error');
});

test('empty job list', async ({openApp, factory}) => {
  const app = await openApp(await factory.createClient());
  await app.captureScreen('list-empty');
  await updateDeviceState(app.page, {isOffline: true});
  await app.captureScreen('list-empty-offline');
});

test('job without quotes', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.client);
  await app.pressText(SEED_JOBS.withoutQuotes);
  await app.capturePages('open');
  await app.pressButton('job.options');
  await app.captureScreen('open-menu');
  await app.pressButton('job.cancel');
  await app.captureScreen('open-cancel');
  await app.closeSheet();

  await app.pressButton('job.options');
  await app.pressButton('job.edit');
  await app.fillField('jobForm.jobTitle', 'Paint three bedrooms');
  await app.captureScreen('open-edit');
  await app.goBack();
  await app.captureScreen('open-edit-discard');
});

test('hired job', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.client);
  await app.pressText(SEED_JOBS.hired);
  await app.capturePages('hired');
  await app.pressButton('job.options');
  await app.captureScreen('hired-menu');
  await app.pressButton('job.cancel');
  await app.captureScreen('hired-cancel');
  await app.closeSheet();
  await app.pressButton('job.complete');
  await app.captureScreen('hired-complete');
});

test('cancelled and expired jobs', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.client);
  await app.pressText(SEED_JOBS.cancelled);
  await app.captureScreen('cancelled');
  await app.goBack();
  await app.pressText(SEED_JOBS.expired);
  await app.captureScreen('expired');
  await app.pressButton('posts.postAgain');
  await app.goBack();
  await app.pressButton('posts.postAgain');
  await app.captureScreen('expired-replace-draft');
});

test('review, and a pro who deletes the account', async ({openApp, factory, api}) => {
  const {client, pro, job} = await factory.createHiredJob();
  await api.fetchJson('POST', `/jobs/${job.id}/complete`, {user: client});
  const app = await openApp(client);

  await app.pressText(job.title);
  await app.pressButton('review.leave');
  await app.pressButton('review.send');
  await app.captureScreen('review-invalid');
  await app.selectOption('review.starCount', {count: 4});
  await app.fillField('review.comment', 'Came on time and left the kitchen clean.');
  await app.captureScreen('review');
  await app.pressButton('review.send');
  await app.waitForToast();
  await app.captureScreen('review-toast');

  await api.sendRequest('DELETE', '/me', {user: pro});
  await app.network.reloadWithoutCache();
  await app.pressText(job.title);
  await app.capturePages('deleted-pro');
});
