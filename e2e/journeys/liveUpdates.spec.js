import {openPost} from '../support/actions';
import {updateDeviceState} from '../support/deviceState';
import {API_URL} from '../support/environment';
import {expect, test} from '../support/fixtures';
import {
  getButton,
  getCard,
  getField,
  getHeading,
  getOfferColumn,
  getScreenText,
  getTab,
} from '../support/locators';
import {getNetworkLog} from '../support/NetworkLog';

test('a quote appears live on the device of the client', async ({factory, openDevice}) => {
  const client = await factory.createClient();
  const pro = await factory.createPro();
  const job = await factory.createJob(client);
  const clientPage = await openDevice(client);
  await openPost(clientPage, job.title);
  await getNetworkLog(clientPage).waitForLiveConnection();

  const proPage = await openDevice(pro);
  await getButton(proPage, 'Send quote').click();
  await getField(proPage, 'Your price').fill('275');
  await getButton(proPage, 'Send AED 275').click();

  await expect(getOfferColumn(clientPage, pro.displayName)).toContainText('275');
});

test('a new job appears live in the feed', async ({factory, openDevice}) => {
  const page = await openDevice(await factory.createPro());
  await expect(getHeading(page, 'No jobs near you')).toBeVisible();
  await getNetworkLog(page).waitForLiveConnection();

  const job = await factory.createJob(await factory.createClient());

  await expect(getCard(page, job.title)).toBeVisible();
});

test('a hire appears live in My Quotes', async ({factory, openDevice}) => {
  const {client, pro, job, quote} = await factory.createQuotedJob();
  const page = await openDevice(pro);
  await getTab(page, 'My Quotes').click();
  await expect(getCard(page, job.title)).toContainText('Sent');
  await getNetworkLog(page).waitForLiveConnection();

  await factory.hireQuote(client, quote);

  await expect(getCard(page, job.title)).toContainText('Hired');
  await expect(getScreenText(page, job.addressText)).toBeVisible();
});

test('a quote sent during a disconnect appears after it', async ({factory, openDevice}) => {
  const client = await factory.createClient();
  const pro = await factory.createPro();
  const job = await factory.createJob(client);
  const page = await openDevice(client);
  await openPost(page, job.title);
  await getNetworkLog(page).waitForLiveConnection();
  await updateDeviceState(page, {isOffline: true});
  await expect(page.getByRole('alert')).toContainText('Offline');
  await factory.createQuote(pro, job);
  await expect(getScreenText(page, 'Plumbing · 0 quotes')).toBeVisible();

  await updateDeviceState(page, {isOffline: false});

  await expect(getOfferColumn(page, pro.displayName)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a quote sent while the quotes are loading appears after them', async ({
  factory,
  openDevice,
}) => {
  const {client, job} = await factory.createQuotedJob();
  const secondPro = await factory.createPro({displayName: 'Yusuf Ali'});
  const page = await openDevice(client);
  const networkLog = getNetworkLog(page);
  await networkLog.waitForLiveConnection();
  const sendQuoteBeforeResponse = async route => {
    const staleResponse = await route.fetch();
    await factory.createQuote(secondPro, job);
    await networkLog.waitForSocketMessage('quote.created');
    await route.fulfill({response: staleResponse});
  };
  await page.route(`${API_URL}/jobs/${job.id}/quotes`, sendQuoteBeforeResponse, {times: 1});

  await openPost(page, job.title);

  await expect(getOfferColumn(page, secondPro.displayName)).toBeVisible();
});
