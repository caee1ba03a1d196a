import {openPost, waitForSheetClose} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {getButton, getCard, getField, getHeading, getScreenText, getTab} from '../support/locators';

const openPhotoViewer = async ({api, factory, openDevice}) => {
  const client = await factory.createClient();
  const photoKeys = [
    await api.uploadMedia(client, 'sink-leak.jpg'),
    await api.uploadMedia(client, 'tap-drip.jpg'),
  ];
  const job = await factory.createJob(client, {photoKeys});
  const page = await openDevice(client);
  await openPost(page, job.title);
  await getButton(page, 'Photo 1 of 2').click();
  const firstPhoto = page.getByRole('dialog').locator('img').first();
  await expect(firstPhoto).toBeInViewport();
  return {page, firstPhoto};
};

test('a swipe in the photo viewer shows the next photo', async ({api, factory, openDevice}) => {
  const {page, firstPhoto} = await openPhotoViewer({api, factory, openDevice});

  await page.mouse.move(360, 420);
  await page.mouse.down();
  await page.mouse.move(30, 420, {steps: 10});
  await page.mouse.up();

  await expect(getHeading(page, 'Photo 2 of 2')).toBeVisible();
  await expect(firstPhoto).not.toBeInViewport();
});

test('a double tap in the photo viewer zooms in', async ({api, factory, openDevice}) => {
  const {page, firstPhoto} = await openPhotoViewer({api, factory, openDevice});
  const getPhotoWidth = async () => (await firstPhoto.boundingBox()).width;
  const initialWidth = await getPhotoWidth();

  await page.mouse.dblclick(195, 420);

  await expect.poll(getPhotoWidth).toBeGreaterThan(2 * initialWidth);
});

test('a work photo that a pro adds is shown to a client with its caption', async ({
  factory,
  openDevice,
}) => {
  const {client, pro, job} = await factory.createQuotedJob();
  const proPage = await openDevice(pro);

  await getTab(proPage, 'Profile').click();
  await getButton(proPage, 'My work photos').click();
  await getButton(proPage, 'Add a photo').click();
  await getButton(proPage, 'Camera').click();
  await getButton(proPage, 'Take photo').click();
  await waitForSheetClose(proPage);
  await expect(getButton(proPage, 'Photo 1 of 1')).toBeVisible();
  await getField(proPage, 'Caption').fill('New shower in Jumeirah');
  await getButton(proPage, 'Add to my profile').click();

  await expect(getScreenText(proPage, '1 of 30')).toBeVisible();
  const clientPage = await openDevice(client);
  await openPost(clientPage, job.title);
  await getCard(clientPage, pro.displayName).click();
  await getButton(clientPage, 'Photo 1 of 1').click();
  await expect(getScreenText(clientPage, 'New shower in Jumeirah')).toBeVisible();
});

test('a pro deletes a work photo', async ({factory, openDevice}) => {
  const pro = await factory.createPro();
  await factory.createWorkPhoto(pro);
  const page = await openDevice(pro);

  await getTab(page, 'Profile').click();
  await getButton(page, 'My work photos').click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Delete photo').click();

  await expect(getHeading(page, 'No work photos yet')).toBeVisible();
});
