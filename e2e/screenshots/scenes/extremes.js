import dayjs from 'dayjs';
import {MAX_AMOUNT} from '~config/limits';
import {test} from '../support/fixtures';
import {SEED_PHONES, SEED_REQUESTS} from '../support/seedData';

const LONGEST_TITLE =
  'Replace all water pipes, both heaters and the booster pump in a two-storey villa';
const LONG_COMPANY_NAME = 'Intercontinental Electromechanical Contracting Company LLC';
const MIXED_SCRIPT_TEXT = 'نحتاج تغيير سخان Ariston 80L و 3 مضخات (Grundfos) قبل يوم 15.';
const PHOTO_FILE_NAMES = [
  'sink-leak.jpg',
  'tap-drip.jpg',
  'water-heater.jpg',
  'water-pump.jpg',
  'ceiling-stain.jpg',
  'shower-fitted.jpg',
];
const QUOTE_COUNT = 12;

/** Creates a job and a quote whose fields are at or near their limits. */
const createExtremeQuote = async (factory, api) => {
  const client = await factory.createClient({displayName: 'عبد الرحمن بن محمد Al Mansouri'});
  const pro = await factory.createPro({displayName: LONG_COMPANY_NAME, kind: 'company'});
  const job = await factory.createJob(client, {
    title: LONGEST_TITLE,
    description: MIXED_SCRIPT_TEXT,
    district: 'Mohammed Bin Rashid Al Maktoum City, District One West',
    addressText: 'فيلا 214, Street 18B, behind the community centre, second gate on the left',
    budgetMin: 9_999_999.99,
    budgetMax: MAX_AMOUNT,
    urgency: 'urgent',
    photoKeys: await Promise.all(PHOTO_FILE_NAMES.map(name => api.uploadMedia(client, name))),
  });
  const quote = await factory.createQuote(pro, job, {
    price: 9_999_999.99,
    days: 365,
    visitDate: dayjs().add(8, 'month').format('YYYY-MM-DD'),
    includesMaterials: false,
    note: MIXED_SCRIPT_TEXT,
    voiceKey: await api.uploadMedia(pro, 'voice-quote.m4a'),
  });
  return {client, pro, job, quote};
};

test('twelve quotes at the highest prices', async ({openApp, factory, api}) => {
  const {client, job} = await createExtremeQuote(factory, api);
  for (let index = 1; index < QUOTE_COUNT; index += 1) {
    const pro = await factory.createPro({displayName: `مؤسسة النور Al Noor ${index}`});
    await factory.createQuote(pro, job, {price: MAX_AMOUNT, days: 10 + index});
  }
  const app = await openApp(client);
  await app.captureScreen('client-list');
  await app.pressText(LONGEST_TITLE);
  await app.capturePages('client-comparison');
  await app.pressText(app.t('hire.hire'));
  await app.captureScreen('client-hire');
  await app.pressButton('hire.confirm');
  await app.getControl('button', 'job.complete').hover();
  await app.capturePages('client-hired');
  await app.goBack();
  await app.pressButton('notifications.titleWithUnread');
  await app.captureScreen('client-unread-notifications');
});

test('longest texts as the pro sees them', async ({openApp, factory, api}) => {
  const {client, pro, quote} = await createExtremeQuote(factory, api);
  const app = await openApp(pro);
  await app.captureScreen('pro-feed');
  await app.pressText(LONGEST_TITLE);
  await app.capturePages('pro-job');
  await app.pressButton('quote.edit');
  await app.captureScreen('pro-quote-form');
  await app.goBack();
  await app.goBack();
  await app.openTab('Profile');
  await app.captureScreen('pro-profile');
  await app.openTab('MyQuotes');
  await factory.hireQuote(client, quote);
  await app.waitForText('contact.directions');
  await app.captureScreen('pro-hired');
});

test('request with thirty items', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.shop);
  await app.pressText(SEED_REQUESTS.withThirtyItems);
  await app.capturePages('shop-thirty-items');
});
