import {openPost} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {getButton, getField, getHeading, getOfferColumn, getScreenText} from '../support/locators';

test('check 4: a quote of 250 with a 20 s voice note plays in the comparison', async ({
  factory,
  openDevice,
}) => {
  const client = await factory.createClient();
  const pro = await factory.createPro();
  const job = await factory.createJob(client);
  const proPage = await openDevice(pro);
  await openPost(proPage, job.title);
  await expect(getHeading(proPage, 'Job details')).toBeVisible();

  await getButton(proPage, 'Send quote').click();
  await getField(proPage, 'Your price').fill('250');
  // The preview's recorder always returns a 20 s AAC file.
  await getButton(proPage, 'Record a voice note').click();
  await getButton(proPage, 'Stop and keep').click();
  await expect(getButton(proPage, 'Play voice note')).toBeVisible();
  await getButton(proPage, 'Send AED 250').click();
  await expect(getButton(proPage, 'Withdraw quote')).toBeVisible();

  const clientPage = await openDevice(client);
  await openPost(clientPage, job.title);
  const column = getOfferColumn(clientPage, pro.displayName);
  await expect(column.getByLabel('Price · AED 250')).toBeVisible();
  await expect(getButton(column, 'Play voice note')).toContainText('0:20');
  await getButton(column, 'Play voice note').click();
  await expect
    .poll(() => column.locator('audio').evaluate(audio => audio.currentTime))
    .toBeGreaterThan(1);
  await expect(getButton(column, 'Pause voice note')).not.toContainText('0:00');
});

test('check 5: a price of 0 shows an inline error and disables the submit button', async ({
  factory,
  openDevice,
}) => {
  await factory.createJob(await factory.createClient());
  const page = await openDevice(await factory.createPro());
  await getButton(page, 'Send quote').click();

  await getField(page, 'Your price').fill('0');

  await expect(page.getByRole('alert')).toContainText('Enter a number above 0.');
  await expect(getButton(page, 'Send quote')).toBeDisabled();
});

test('an edited quote replaces the price in the comparison', async ({factory, openDevice}) => {
  const {client, pro, job} = await factory.createQuotedJob();
  const proPage = await openDevice(pro);

  await openPost(proPage, job.title);
  await getButton(proPage, 'Edit quote').click();
  await expect(getField(proPage, 'Your price')).toHaveValue('250');
  await getField(proPage, 'Your price').fill('220');
  await getButton(proPage, 'Send AED 220').click();

  await expect(getScreenText(proPage, 'AED 220')).toBeVisible();
  const clientPage = await openDevice(client);
  await openPost(clientPage, job.title);
  await expect(getHeading(clientPage, '1 quote')).toBeVisible();
  await expect(getOfferColumn(clientPage, pro.displayName)).toContainText('220');
});

test('a withdrawn quote is removed from the open comparison', async ({factory, openDevice}) => {
  const {client, pro, job} = await factory.createQuotedJob();
  const clientPage = await openDevice(client);
  await openPost(clientPage, job.title);
  await expect(getOfferColumn(clientPage, pro.displayName)).toBeVisible();
  const proPage = await openDevice(pro);

  await openPost(proPage, job.title);
  await getButton(proPage, 'Withdraw quote').click();
  await getButton(proPage, 'Withdraw').click();

  await expect(getButton(proPage, 'Send quote')).toBeVisible();
  await expect(getScreenText(clientPage, 'Plumbing · 0 quotes')).toBeVisible();
  await expect(getOfferColumn(clientPage, pro.displayName)).toBeHidden();
});
