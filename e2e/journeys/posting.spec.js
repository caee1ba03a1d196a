import {
  addGalleryPhotos,
  fillJobForm,
  openJobForm,
  openPost,
  signIn,
  waitForSheetClose,
} from '../support/actions';
import {readStoredText} from '../support/deviceState';
import {API_URL} from '../support/environment';
import {expect, test} from '../support/fixtures';
import {
  getButton,
  getCard,
  getField,
  getHeading,
  getRadio,
  getScreenText,
} from '../support/locators';
import {createUniquePhone} from '../support/uniqueValues';

const TITLE = 'Kitchen sink is leaking';
const PHOTO_FILE_NAMES = ['sink-leak.jpg', 'tap-drip.jpg'];

const expectLoadedPhotos = async page => {
  for (const label of ['Photo 1 of 2', 'Photo 2 of 2']) {
    await expect(getButton(page, label).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  }
};

test('check 1: a new client posts a plumbing job with 2 photos', async ({api, openDevice}) => {
  const page = await openDevice();
  await signIn(page, api, createUniquePhone());
  await getCard(page, 'I need work done').click();
  await getField(page, 'Your name').fill('Mariam Hassan');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Use my current location').click();
  await expect(getButton(page, 'Move pin')).toBeVisible();
  await getButton(page, 'Finish').click();
  await expect(getHeading(page, 'No jobs yet')).toBeVisible();

  await getButton(page, 'Post a job').click();
  await fillJobForm(page, TITLE);
  await addGalleryPhotos(page, PHOTO_FILE_NAMES);
  await getButton(page, 'Publish').click();

  await expect(getHeading(page, 'Your job')).toBeVisible();
  await expect(getScreenText(page, 'Open')).toBeVisible();
  await expect(getScreenText(page, 'Plumbing · 0 quotes')).toBeVisible();
  await expectLoadedPhotos(page);
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'My Jobs')).toBeVisible();
  await expect(getCard(page, TITLE)).toContainText('0 quotes');
});

test('check 10: publishing offline shows the offline message and keeps the draft', async ({
  factory,
  openDevice,
}) => {
  const page = await openDevice(await factory.createClient());
  await expect(getHeading(page, 'No jobs yet')).toBeVisible();
  await page.context().setOffline(true);

  await openJobForm(page);
  await fillJobForm(page, TITLE);
  await getButton(page, 'Publish').click();

  await expect(getScreenText(page, /^You are offline/)).toBeVisible();
  await getButton(page, 'Back').click();
  await openJobForm(page);
  await expect(getField(page, 'Title')).toHaveValue(TITLE);
  await expect(getRadio(page, 'Plumbing')).toBeChecked();
});

test('a draft with photos survives a restart and can be published', async ({
  factory,
  openDevice,
}) => {
  const page = await openDevice(await factory.createClient());
  await openJobForm(page);
  await addGalleryPhotos(page, PHOTO_FILE_NAMES);
  await fillJobForm(page, TITLE);
  await expect.poll(() => readStoredText(page)).toContain('Villa 14, Street 23B');

  await page.reload();
  await openJobForm(page);

  await expect(getField(page, 'Title')).toHaveValue(TITLE);
  await expectLoadedPhotos(page);
  await getButton(page, 'Publish').click();
  await expect(getHeading(page, 'Your job')).toBeVisible();
  await expectLoadedPhotos(page);
});

test('a publish whose response was lost gives one job when it is retried', async ({
  api,
  factory,
  openDevice,
}) => {
  const client = await factory.createClient();
  const page = await openDevice(client);
  await page.route(`${API_URL}/jobs`, async route => {
    const response = await route.fetch();
    const hasCreatedJob = response.status() === 201;
    await (hasCreatedJob ? route.abort() : route.fulfill({response}));
  });
  await openJobForm(page);
  await fillJobForm(page, TITLE);
  await getButton(page, 'Publish').click();
  await expect(getScreenText(page, /^We could not reach Hirfa/)).toBeVisible();
  await page.unrouteAll({behavior: 'wait'});

  await getButton(page, 'Publish').click();

  await expect(getHeading(page, 'Your job')).toBeVisible();
  const {items} = await api.fetchJson('GET', '/jobs', {user: client});
  expect(items.map(job => job.title)).toEqual([TITLE]);
});

test('a client edits a job that has no quotes', async ({factory, openDevice}) => {
  const client = await factory.createClient();
  const job = await factory.createJob(client);
  const page = await openDevice(client);

  await openPost(page, job.title);
  await getButton(page, 'Job options').click();
  await getButton(page, 'Edit job').click();
  await waitForSheetClose(page);
  await getField(page, 'Title').fill('Bathroom tap is dripping');
  await getField(page, 'Maximum budget').fill('600');
  await getButton(page, 'Save changes').click();

  await expect(getScreenText(page, 'AED 200–600')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getCard(page, 'Bathroom tap is dripping')).toBeVisible();
});

test('a client cancels a job and posts it again with its photos', async ({
  api,
  factory,
  openDevice,
}) => {
  const client = await factory.createClient();
  const photoKeys = await Promise.all(PHOTO_FILE_NAMES.map(name => api.uploadMedia(client, name)));
  const job = await factory.createJob(client, {photoKeys});
  const page = await openDevice(client);
  await openPost(page, job.title);
  await getButton(page, 'Job options').click();
  await getButton(page, 'Cancel job').click();
  await expect(getHeading(page, 'Cancel this job?')).toBeVisible();
  await getButton(page, 'Cancel job').click();

  await getButton(page, 'Post again').click();
  await getButton(page, 'Publish').click();

  await expect(getScreenText(page, 'Plumbing · 0 quotes')).toBeVisible();
  await expectLoadedPhotos(page);
  const {items} = await api.fetchJson('GET', '/jobs', {user: client});
  expect(items).toMatchObject([
    {title: job.title, status: 'open'},
    {title: job.title, status: 'cancelled'},
  ]);
});
