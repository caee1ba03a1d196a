import {hirePro, openPost} from '../support/actions';
import {getOpenedLinks, readStoredText, updateDeviceState} from '../support/deviceState';
import {expect, test} from '../support/fixtures';
import {
  getButton,
  getCallButton,
  getCard,
  getHeading,
  getRadio,
  getScreenText,
  getTab,
} from '../support/locators';
import {getNetworkLog} from '../support/NetworkLog';

test('check 6: only the hired one of three pros gets the phone and address', async ({
  factory,
  openDevice,
}) => {
  const {client, pro: hiredPro, job} = await factory.createQuotedJob();
  const declinedPros = [
    await factory.createPro({displayName: 'Yusuf Ali'}),
    await factory.createPro({displayName: 'Ravi Menon'}),
  ];
  await Promise.all(declinedPros.map(pro => factory.createQuote(pro, job, {price: 300})));
  const clientPage = await openDevice(client);
  await openPost(clientPage, job.title);
  await expect(getHeading(clientPage, '3 quotes')).toBeVisible();

  await hirePro(clientPage, hiredPro);

  await expect(getCallButton(clientPage, hiredPro)).toBeVisible();
  const hiredPage = await openDevice(hiredPro);
  await getTab(hiredPage, 'My Quotes').click();
  await expect(getScreenText(hiredPage, job.addressText)).toBeVisible();
  await getCallButton(hiredPage, client).click();
  await getButton(hiredPage, 'Directions').click();
  await expect
    .poll(() => getOpenedLinks(hiredPage))
    .toEqual([`tel:${client.phone}`, expect.stringContaining(`${job.exactLat},${job.exactLng}`)]);

  for (const pro of declinedPros) {
    const declinedPage = await openDevice(pro);
    await getTab(declinedPage, 'My Quotes').click();
    await getRadio(declinedPage, 'Declined').click();
    await expect(getCard(declinedPage, job.title)).toContainText('Declined');
    await openPost(declinedPage, job.title);
    await expect(getScreenText(declinedPage, /hired another pro/)).toBeVisible();
    await expect(getCallButton(declinedPage, client)).toBeHidden();
    await expect(declinedPage.getByText(job.addressText)).toHaveCount(0);
  }
});

test('check 7: a hire from a stale second device is rejected', async ({factory, openDevice}) => {
  const {client, pro, job} = await factory.createQuotedJob();
  const otherPro = await factory.createPro({displayName: 'Yusuf Ali'});
  await factory.createQuote(otherPro, job, {price: 300});
  const pageB = await openDevice(client, {hasLiveEvents: false});
  await openPost(pageB, job.title);
  await expect(getHeading(pageB, '2 quotes')).toBeVisible();
  await getNetworkLog(pageB).waitForResponses();
  const pageA = await openDevice(client);
  await openPost(pageA, job.title);
  await hirePro(pageA, pro);
  await expect(getCallButton(pageA, pro)).toBeVisible();

  await getButton(pageB, `Hire ${otherPro.displayName}`).click();

  await expect(pageB.getByRole('alert')).toContainText('This job has already been hired');
  await getButton(pageB, 'See the latest').click();
  await expect(getCallButton(pageB, pro)).toBeVisible();
});

test('check 8: a 4-star review raises the rating count, and a second one is rejected', async ({
  factory,
  openDevice,
}) => {
  const {client, pro, job} = await factory.createHiredJob();
  const page = await openDevice(client);
  await openPost(page, job.title);
  await getButton(page, 'Mark as complete').click();
  await getButton(page, 'Yes, it is finished').click();
  await getRadio(page, '4 stars').click();
  const secondPage = await openDevice(client);
  await openPost(secondPage, job.title);
  await getButton(secondPage, 'Leave a review').click();
  await getRadio(secondPage, '1 star').click();

  await getButton(page, 'Send review').click();
  await expect(getScreenText(page, 'Your review')).toBeVisible();
  await getButton(secondPage, 'Send review').click();

  await expect(secondPage.getByRole('alert')).toContainText('You have already reviewed this job.');
  await expect(getButton(page, 'Leave a review')).toBeHidden();
  await getCard(page, pro.displayName).click();
  await expect(getScreenText(page, 'Reviews').locator('..')).toHaveText('1Reviews');
  await expect(getScreenText(page, '4.0')).toBeVisible();
});

test('a client hires from the Pro Profile', async ({factory, openDevice}) => {
  const {client, pro, job} = await factory.createQuotedJob();
  const page = await openDevice(client);
  await openPost(page, job.title);

  await getCard(page, pro.displayName).click();
  await getButton(page, 'Hire for AED 250').click();
  await expect(page.getByRole('dialog')).toContainText(/Hirfa commission\s*AED\s0/);
  await getButton(page, 'Hire and share contacts').click();

  await expect(getHeading(page, 'Your job')).toBeVisible();
  await expect(getCallButton(page, pro)).toBeVisible();
});

test('a hired pro has the address and phone offline after a restart', async ({
  factory,
  openDevice,
}) => {
  const {client, pro, job} = await factory.createHiredJob();
  const page = await openDevice(pro);
  await expect.poll(() => readStoredText(page)).toContain(job.addressText);

  await updateDeviceState(page, {isOffline: true});
  await page.reload();
  await getTab(page, 'My Quotes').click();

  await expect(page.getByRole('alert')).toContainText('Offline');
  await expect(getScreenText(page, job.addressText)).toBeVisible();
  await expect(getCallButton(page, client)).toBeVisible();
});

test('a cancelled hire removes the contact from the screen and from storage', async ({
  factory,
  openDevice,
}) => {
  const {client, pro, job} = await factory.createHiredJob();
  const page = await openDevice(pro);
  await getTab(page, 'My Quotes').click();
  await openPost(page, job.title);
  await expect(getScreenText(page, 'The client hired you')).toBeVisible();
  await expect.poll(() => readStoredText(page)).toContain(job.addressText);

  await factory.cancelJob(client, job);

  await expect(getScreenText(page, 'This job was cancelled.')).toBeVisible();
  await expect(page.getByText(job.addressText)).toHaveCount(0);
  await expect(getCallButton(page, client)).toBeHidden();
  await expect.poll(() => readStoredText(page)).not.toContain(job.addressText);
});
