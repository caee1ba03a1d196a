import {MAX_OPEN_POST_COUNT} from '~config/limits';
import {test} from '../support/fixtures';
import {SEED_PHONES, SEED_REQUESTS} from '../support/seedData';

test('request form', async ({openApp, factory}) => {
  const app = await openApp(await factory.createPro());
  await app.openTab('MyRequests');
  await app.captureScreen('list-empty');
  await app.pressButton('requestForm.title');
  await app.capturePages('form');
  await app.selectOption('materials.cement');
  await app.fillField('requestForm.quantity', '50');
  await app.pressText(app.t('units.bag'));
  await app.captureScreen('form-units');
  await app.closeSheet();
  await app.pressButton('requestForm.addItem');
  await app.pressButton('posts.publish');
  await app.captureScreen('form-invalid');
});

test('replies and the accept sheet', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.client);
  await app.openTab('MyRequests');
  await app.captureScreen('list');
  await app.pressText(SEED_REQUESTS.withThreeReplies);
  await app.capturePages('replies');
  await app.pressText(app.t('accept.accept'));
  await app.captureScreen('replies-accept');
});

test('requests by status', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.client);
  await app.openTab('MyRequests');
  await app.pressText(SEED_REQUESTS.accepted);
  await app.captureScreen('request-accepted');
  await app.goBack();
  await app.pressText(SEED_REQUESTS.expired);
  await app.captureScreen('request-expired');
  await app.goBack();
  await app.pressText(SEED_REQUESTS.withoutReplies);
  await app.capturePages('request-open');
  await app.pressButton('request.options');
  await app.captureScreen('request-menu');
  await app.pressButton('request.close');
  await app.captureScreen('request-close');
  await app.closeSheet();
  await app.pressButton('request.options');
  await app.pressButton('request.edit');
  await app.captureScreen('request-edit');
});

test('open request limit', async ({openApp, factory}) => {
  const pro = await factory.createPro();
  for (let index = 0; index < MAX_OPEN_POST_COUNT; index += 1) {
    await factory.createMaterialRequest(pro);
  }
  const app = await openApp(pro);
  await app.openTab('MyRequests');
  await app.pressButton('posts.post');
  await app.captureScreen('limit');
});
