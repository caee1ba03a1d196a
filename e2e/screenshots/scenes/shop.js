import {test} from '../support/fixtures';
import {SEED_PHONES, SEED_REQUESTS} from '../support/seedData';

test('inbox and reply form', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.shop);
  await app.captureScreen('inbox');
  await app.pressText(SEED_REQUESTS.newInInbox);
  await app.captureScreen('request');
  await app.pressButton('reply.send');
  await app.captureScreen('form');
  await app.fillField('reply.totalPrice', '900');
  await app.fillField('reply.hours', '240');
  await app.capturePages('form-late');
});

test('replies by status', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.shop);
  const titlesByStatus = {
    sent: SEED_REQUESTS.withThreeReplies,
    accepted: SEED_REQUESTS.accepted,
    declined: SEED_REQUESTS.withDeclinedReply,
  };
  await app.openTab('MyReplies');
  for (const [status, title] of Object.entries(titlesByStatus)) {
    await app.selectOption(`statuses.${status}`);
    await app.captureScreen(`replies-${status}`);
    await app.pressText(title);
    await app.captureScreen(`request-${status}`);
    await app.goBack();
  }
});

test('new shop', async ({openApp, factory}) => {
  const app = await openApp(await factory.createShop());
  await app.captureScreen('inbox-empty');
  await app.openTab('MyReplies');
  await app.captureScreen('replies-empty');
});
