import {test} from '../support/fixtures';
import {SEED_JOBS, SEED_PHONES} from '../support/seedData';

test('quote form', async ({openApp, factory}) => {
  await factory.createJob(await factory.createClient());
  const app = await openApp(await factory.createPro());
  await app.openTab('MyQuotes');
  await app.captureScreen('list-empty');
  await app.pressButton('quote.findJobs');

  await app.pressButton('quote.send');
  await app.captureScreen('form');
  await app.fillField('quote.yourPrice', '0');
  await app.captureScreen('form-invalid');
  await app.fillField('quote.yourPrice', '250');
  await app.selectOption('quote.partsIncluded');
  await app.selectOption('common.otherDate');
  await app.captureScreen('form-calendar');
  await app.page
    .getByTestId(/calendar-day/)
    .last()
    .click();
  await app.pressButton('common.done');
  await app.pressButton('media.recordVoice');
  await app.pressButton('media.stopRecording');
  await app.pressButton('media.playVoice');
  await app.capturePages('form-filled');
  await app.page.getByRole('button', {name: /250|٢٥٠/}).click();
  await app.waitForToast();
  await app.captureScreen('form-toast');
});

test('quotes by status', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.pro);
  await app.openTab('MyQuotes');
  for (const status of ['sent', 'withdrawn', 'declined', 'hired']) {
    await app.selectOption(`statuses.${status}`);
    await app.captureScreen(`list-${status}`);
  }
  await app.pressText(SEED_JOBS.withHiredQuote);
  await app.captureScreen('job-hired');
  await app.goBack();
  await app.selectOption('statuses.declined');
  await app.pressText(SEED_JOBS.withDeclinedQuote);
  await app.captureScreen('job-declined');
});
