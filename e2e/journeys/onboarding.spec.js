import {addGalleryPhotos, signIn} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {getButton, getCard, getField, getRadio, getScreenText, getTab} from '../support/locators';
import {createUniquePhone} from '../support/uniqueValues';

test('a new pro signs in, completes Role Setup and sees a nearby job', async ({
  api,
  factory,
  openDevice,
}) => {
  const job = await factory.createJob(await factory.createClient());
  const page = await openDevice();

  await signIn(page, api, createUniquePhone());
  await getCard(page, 'I am a pro').click();
  await getRadio(page, 'Company').click();
  await getField(page, 'Your name or company name').fill('Khalid Plumbing');
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', {name: 'Plumbing'}).click();
  await getButton(page, 'Continue').click();
  await getField(page, 'Radius (km)').fill('15');
  await getButton(page, 'Use my current location').click();
  await expect(getButton(page, 'Move pin')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getField(page, 'Licence number').fill('DED-482913');
  await addGalleryPhotos(page, ['licence.jpg']);
  await getButton(page, 'Finish').click();

  await expect(getScreenText(page, '15 km · Plumbing')).toBeVisible();
  await expect(getCard(page, job.title)).toBeVisible();
  await getTab(page, 'Profile').click();
  await expect(getScreenText(page, 'Khalid Plumbing')).toBeVisible();
  await expect(getScreenText(page, 'Licence pending')).toBeVisible();
});

test('a new shop without location access completes Role Setup with a manual pin', async ({
  api,
  factory,
  openDevice,
}) => {
  await factory.createMaterialRequest(await factory.createClient());
  const {lat, lng} = factory.origin;
  const page = await openDevice(null, {deviceState: {locationPermission: 'denied'}});

  await signIn(page, api, createUniquePhone());
  await getCard(page, 'I run a material shop').click();
  await getField(page, 'Shop name').fill('Nasser Cement');
  await getField(page, 'Your name').fill('Omar Nasser');
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', {name: 'Cement & blocks'}).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Set a pin on the map').click();
  await getField(page, 'Coordinates').fill(`${lat.toFixed(5)}, ${lng.toFixed(5)}`);
  await getButton(page, 'Use this location').click();
  await getButton(page, 'Finish').click();

  await expect(getCard(page, 'Cement')).toContainText('Under 1 km');
  await getTab(page, 'Profile').click();
  await expect(getScreenText(page, 'Nasser Cement')).toBeVisible();
});
