import {MAX_OPEN_POST_COUNT} from '~config/limits';
import {updateDeviceState} from '../../support/deviceState';
import {test} from '../support/fixtures';

const fillRequiredFields = async app => {
  await app.selectOption('trades.plumbing');
  await app.fillField('jobForm.jobTitle', 'Kitchen sink is leaking');
  await app.fillField('location.district', 'Al Barsha');
  await app.fillField('location.address', 'Villa 14, Street 23B');
};

test('job form from blank to published', async ({openApp, factory}) => {
  const app = await openApp(await factory.createClient());
  await app.pressButton('posts.post');
  await app.captureScreen('menu');
  await app.pressButton('posts.menuJob');
  await fillRequiredFields(app);
  await app.pickPhotos(['sink-leak.jpg', 'tap-drip.jpg']);
  await app.pressButton('media.camera');
  await app.captureScreen('media-camera');
  await app.pressButton('common.close');
  await app.pressButton('media.recordVoice');
  await app.page
    .getByRole('timer')
    .getByText(/[3-9٣-٩]/)
    .waitFor();
  await app.captureScreen('media-recording');
  await app.pressButton('media.stopRecording');
  await app.getControl('button', 'media.playVoice').hover();
  await app.capturePages('form');

  await app.network.failRequests('/media');
  await app.scrollToText('media.camera');
  await app.pressButton('posts.publish');
  await app.waitForText('errors.network_error');
  await app.captureScreen('publish-failed');

  await app.network.restoreRequests();
  await app.pressButton('posts.publish');
  await app.waitForToast();
  await app.captureScreen('publish-toast');
});

test('upload progress', async ({openApp, factory}) => {
  const app = await openApp(await factory.createClient());
  await app.pressButton('jobForm.title');
  await fillRequiredFields(app);
  await app.pickPhotos(['sink-leak.jpg', 'tap-drip.jpg', 'water-heater.jpg']);
  await app.scrollToText('media.camera');
  await app.network.suspendRequests('/media', {skipCount: 1});
  await app.pressButton('posts.publish');
  await app.page.locator('[aria-valuenow="100"]').first().waitFor();
  await app.captureScreen('publish-uploading');
});

test('invalid job form and restored draft', async ({openApp, factory}) => {
  const app = await openApp(await factory.createClient());
  await app.pressButton('jobForm.title');
  await app.fillField('jobForm.description', 'Call me on 050 123 4567');
  await app.fillField('jobForm.budgetMin', '500');
  await app.fillField('jobForm.budgetMax', '200');
  await app.pressButton('posts.publish');
  await app.capturePages('invalid');

  await app.selectOption('trades.building_materials');
  await app.captureScreen('materials-offer');
  await app.goBack();
  await app.pressButton('jobForm.title');
  await updateDeviceState(app.page, {isOffline: true});
  await app.pressButton('posts.publish');
  await app.captureScreen('publish-offline-with-draft');
});

test('camera and microphone denied', async ({openApp, factory}) => {
  const deviceState = {cameraPermission: 'denied', microphonePermission: 'denied'};
  const app = await openApp(await factory.createClient(), {deviceState});
  await app.pressButton('jobForm.title');
  await app.scrollToText('media.cameraDenied');
  await app.captureScreen('media-denied');
});

test('open job limit', async ({openApp, factory}) => {
  const client = await factory.createClient();
  for (let index = 0; index < MAX_OPEN_POST_COUNT; index += 1) {
    await factory.createJob(client);
  }
  const app = await openApp(client);
  await app.pressButton('posts.post');
  await app.pressButton('posts.menuJob');
  await app.captureScreen('limit');
});
