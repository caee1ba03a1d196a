import {openPost, waitForSheetClose} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {
  getButton,
  getCallButton,
  getCard,
  getField,
  getRadio,
  getScreenText,
} from '../support/locators';

// Each `click` is one tap, so a step that is added to one of these flows fails its test.

test('a returning client posts in 4 taps plus the title', async ({factory, openDevice}) => {
  const client = await factory.createClient();
  const previousJob = await factory.createJob(client);
  const page = await openDevice(client);
  await expect(getCard(page, previousJob.title)).toBeVisible();

  await getButton(page, 'Post').click();
  await getButton(page, 'Repair or building job').click();
  await waitForSheetClose(page);
  await getRadio(page, 'Electrical').click();
  await getField(page, 'Title').fill('Fuse trips every evening');
  await getButton(page, 'Publish').click();

  await expect(getScreenText(page, 'Electrical · 0 quotes')).toBeVisible();
  await expect(getScreenText(page, previousJob.addressText)).toBeVisible();
});

test('a pro quotes from the feed in 2 taps plus the price', async ({factory, openDevice}) => {
  await factory.createJob(await factory.createClient());
  const page = await openDevice(await factory.createPro());

  await getButton(page, 'Send quote').click();
  await expect(getField(page, 'Your price')).toBeFocused();
  await page.keyboard.type('250');
  await getButton(page, 'Send AED 250').click();

  await expect(getScreenText(page, 'You quoted AED 250')).toBeVisible();
});

test('a hire takes 2 taps from the comparison', async ({factory, openDevice}) => {
  const {client, pro, job} = await factory.createQuotedJob();
  const page = await openDevice(client);
  await openPost(page, job.title);

  await getButton(page, `Hire ${pro.displayName}`).click();
  await getButton(page, 'Hire and share contacts').click();

  await expect(getCallButton(page, pro)).toBeVisible();
});
