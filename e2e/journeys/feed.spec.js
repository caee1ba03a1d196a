import {openPost} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {getButton, getCard, getHeading, getScreenText, getTab} from '../support/locators';

test('check 2: a pro 4 km away sees district, distance and budget, but no address', async ({
  factory,
  openDevice,
}) => {
  const job = await factory.createJob(await factory.createClient());
  const pro = await factory.createPro({trades: ['plumbing'], radiusKm: 10, distanceKm: 4});

  const page = await openDevice(pro);

  await expect(getCard(page, job.title)).toContainText('Al Barsha · 4 km');
  await expect(getScreenText(page, 'AED 200–400')).toBeVisible();
  await openPost(page, job.title);
  await expect(getScreenText(page, 'You get the exact address if you are hired.')).toBeVisible();
  await expect(page.getByText(job.addressText)).toHaveCount(0);
});

test('check 3: an electrical pro does not see a plumbing job', async ({factory, openDevice}) => {
  const job = await factory.createJob(await factory.createClient(), {trade: 'plumbing'});
  const pro = await factory.createPro({trades: ['electrical'], radiusKm: 10, distanceKm: 4});

  const page = await openDevice(pro);

  await expect(getHeading(page, 'No jobs near you')).toBeVisible();
  await expect(getCard(page, job.title)).toBeHidden();
});

test('changed trades change the feed', async ({factory, openDevice}) => {
  const client = await factory.createClient();
  const plumbingJob = await factory.createJob(client, {trade: 'plumbing'});
  const electricalJob = await factory.createJob(client, {trade: 'electrical', title: 'Fuse trips'});
  const page = await openDevice(await factory.createPro({trades: ['plumbing']}));
  await expect(getCard(page, plumbingJob.title)).toBeVisible();

  await getTab(page, 'Profile').click();
  await getButton(page, 'Edit profile').click();
  await page.getByRole('checkbox', {name: 'Electrical'}).click();
  await page.getByRole('checkbox', {name: 'Plumbing'}).click();
  await getButton(page, 'Save changes').click();
  await getTab(page, 'Feed').click();

  await expect(getCard(page, electricalJob.title)).toBeVisible();
  await expect(getCard(page, plumbingJob.title)).toBeHidden();
});
