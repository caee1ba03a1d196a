import {MAX_WORK_PHOTO_COUNT} from '~config/limits';
import {test} from '../support/fixtures';
import {SEED_PHONES} from '../support/seedData';

for (const role of ['client', 'pro', 'shop']) {
  test(`${role} profile`, async ({openSeedApp}) => {
    const app = await openSeedApp(SEED_PHONES[role]);
    await app.openTab('Profile');
    await app.captureScreen(`profile-${role}`);
    await app.pressButton('profile.edit');
    await app.capturePages(`edit-${role}`);
  });
}

test('notifications and settings', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.company);
  await app.page.getByRole('button', {name: app.t('notifications.title')}).click();
  await app.captureScreen('notifications');
  await app.goBack();
  await app.pressButton('settings.title');
  await app.capturePages('settings');
  await app.pressButton('settings.signOut');
  await app.captureScreen('settings-sign-out');
  await app.closeSheet();
  await app.pressButton('howItWorks.title');
  await app.capturePages('how-it-works');
});

test('account deletion', async ({openApp, factory}) => {
  const app = await openApp(await factory.createPro());
  await app.pressButton('notifications.title');
  await app.captureScreen('notifications-empty');
  await app.pressButton('notifications.openSettings');
  await app.pressButton('settings.deleteAccount');
  await app.captureScreen('settings-delete');
  await app.pressButton('settings.confirmDelete');
  await app.waitForToast();
  await app.captureScreen('settings-delete-toast');
});

test('work photos', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.pro);
  await app.openTab('Profile');
  await app.pressButton('workPhotos.title');
  await app.captureScreen('work-photos');
  await app.pressButton('media.removePhoto');
  await app.captureScreen('work-photos-delete');
});

test('first work photo', async ({openSeedApp}) => {
  const app = await openSeedApp(SEED_PHONES.newPro);
  await app.openTab('Profile');
  await app.pressButton('workPhotos.title');
  await app.captureScreen('work-photos-empty');
  await app.pressButton('workPhotos.add');
  await app.captureScreen('work-photos-add');
  await app.pickPhotos(['shower-fitted.jpg']);
  await app.captureScreen('work-photos-add-filled');
});

test('work photo limit', async ({openApp, factory, api}) => {
  const pro = await factory.createPro();
  for (let index = 0; index < MAX_WORK_PHOTO_COUNT; index += 1) {
    const mediaKey = await api.uploadMedia(pro, 'water-heater.jpg');
    await api.fetchJson('POST', '/me/work-photos', {user: pro, data: {mediaKey}});
  }
  const app = await openApp(pro);
  await app.openTab('Profile');
  await app.pressButton('workPhotos.title');
  await app.captureScreen('work-photos-limit');
});
