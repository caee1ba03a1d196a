import {createUniquePhone} from '../../support/uniqueValues';
import {test} from '../support/fixtures';

const MAX_CODE_ATTEMPT_COUNT = 5;

const submitWrongCode = async app => {
  const responsePromise = app.page.waitForResponse('**/auth/verify');
  await app.fillField('signIn.code', '000000');
  await responsePromise;
  await app.page.getByRole('alert').waitFor();
};

test('welcome and sign-in', async ({openApp}) => {
  const app = await openApp();
  await app.captureScreen('welcome');
  await app.pressButton('welcome.signIn');
  await app.captureScreen('phone');
  await app.fillField('signIn.phone', '050 123');
  await app.pressButton('signIn.sendCode');
  await app.captureScreen('phone-invalid');

  await app.network.failRequests('/auth/request');
  await app.fillField('signIn.phone', createUniquePhone());
  await app.pressButton('signIn.sendCode');
  await app.captureScreen('phone-unreachable');

  await app.network.restoreRequests();
  await app.pressButton('common.tryAgain');
  await app.fillField('signIn.code', '123');
  await app.captureScreen('code');
  await submitWrongCode(app);
  await app.captureScreen('code-invalid');
  for (let index = 0; index < MAX_CODE_ATTEMPT_COUNT; index += 1) {
    await submitWrongCode(app);
  }
  await app.captureScreen('code-rate-limited');
});

test('expired session', async ({openApp, factory, api}) => {
  const client = await factory.createClient();
  const app = await openApp(client);
  await api.sendRequest('DELETE', '/me', {user: client});
  await app.waitForText('errors.unauthorized');
  await app.captureScreen('welcome-session-expired');
});

test('pro setup', async ({openApp}) => {
  const app = await openApp({phone: createUniquePhone()});
  await app.captureScreen('setup');
  await app.pressText(app.t('roles.pro.choice'));
  await app.fillField('profileForm.proName', 'Imran Khalid');
  await app.captureScreen('setup-pro-details');
  await app.pressButton('setup.continue');
  await app.getControl('checkbox', 'trades.plumbing').click();
  await app.getControl('checkbox', 'trades.electrical').click();
  await app.captureScreen('setup-pro-trades');
  await app.pressButton('setup.continue');
  await app.captureScreen('setup-pro-area');
  await app.pressButton('location.useCurrent');
  await app.captureScreen('setup-pro-area-located');
  await app.pressButton('setup.continue');
  await app.pressButton('setup.finish');
  await app.captureScreen('setup-pro-licence-invalid');
  await app.fillField('profileForm.licenceNumber', 'DED-482913');
  await app.pickPhotos(['licence.jpg']);
  await app.captureScreen('setup-pro-licence');
});

test('shop setup', async ({openApp}) => {
  const app = await openApp({phone: createUniquePhone()});
  await app.pressText(app.t('roles.shop.choice'));
  await app.fillField('profileForm.shopName', 'البنيان لمواد البناء');
  await app.fillField('profileForm.name', 'Omar Nasser');
  await app.captureScreen('setup-shop-details');
  await app.pressButton('setup.continue');
  await app.waitForText('profileSections.categories.title');
  await app.pressButton('setup.continue');
  await app.captureScreen('setup-shop-categories-invalid');
  await app.getControl('checkbox', 'shopCategories.steel').click();
  await app.pressButton('setup.continue');
  await app.pressButton('location.setPin');
  await app.captureScreen('location-picker');
});

test('client setup without location access or a Maps key', async ({openApp}) => {
  const deviceState = {locationPermission: 'denied', hasMapsKey: false};
  const app = await openApp({phone: createUniquePhone()}, {deviceState});
  await app.pressText(app.t('roles.client.choice'));
  await app.fillField('profileForm.name', 'Mariam Hassan');
  await app.pressButton('setup.continue');
  await app.captureScreen('location-denied');
  await app.pressButton('location.setPin');
  await app.captureScreen('location-picker-no-maps-key');
});
