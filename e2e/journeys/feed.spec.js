import {openPost} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {getButton, getCard, getField, getHeading, getScreenText, getTab} from '../support/locators';
import {createFeedJobs, scrollToFirstJob, scrollToLastJob} from '../support/longFeed';
import {getNetworkLog} from '../support/NetworkLog';

const LONG_FEED_JOB_COUNT = 41;

/** Opens a feed of three pages and scrolls to its end. */
const openLongFeed = async ({api, factory, openDevice}) => {
  const jobs = await createFeedJobs(api, factory, LONG_FEED_JOB_COUNT);
  const page = await openDevice(await factory.createPro());
  await getNetworkLog(page).waitForLiveConnection();
  await scrollToLastJob(page, jobs.at(-1));
  return {page, lastJob: jobs.at(-1)};
};

const countFeedRequests = page =>
  getNetworkLog(page).requests.filter(request => new URL(request.url()).pathname === '/feed')
    .length;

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

test('a long feed fetches a new job only when the pro scrolls back to the top', async ({
  api,
  factory,
  openDevice,
}) => {
  const {page, lastJob} = await openLongFeed({api, factory, openDevice});
  const initialRequestCount = countFeedRequests(page);
  await openPost(page, lastJob.title);
  await getButton(page, 'Back').click();
  const newJob = await factory.createJob(await factory.createClient());
  await getNetworkLog(page).waitForSocketMessage('job.created');
  await expect(getCard(page, lastJob.title)).toBeInViewport();
  expect(countFeedRequests(page)).toBe(initialRequestCount);

  await scrollToFirstJob(page, newJob);

  await expect(getCard(page, newJob.title)).toBeInViewport();
});

test('a quote sent from the end of a long feed shows on its row', async ({
  api,
  factory,
  openDevice,
}) => {
  const {page} = await openLongFeed({api, factory, openDevice});

  await getButton(page, 'Send quote').last().click();
  await getField(page, 'Your price').fill('250');
  await getButton(page, 'Send AED 250').click();

  await expect(getScreenText(page, 'You quoted AED 250')).toBeInViewport();
});
