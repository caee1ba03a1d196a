import {screen} from '@testing-library/react-native';

import {serializePro} from '../../dev/fakes/server/serializers';
import {
  createJob,
  createMediaKey,
  createPro,
  createQuote,
  createRows,
  fillField,
  getActiveLayer,
  getHeading,
  openOwnJob,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  server,
} from '../support';

let pro;
let workPhotos;

const addWorkPhoto = fields => {
  const metadata = {id: server.database.createId(), createdAt: pro.createdAt};
  const photo = {...metadata, mediaKey: createMediaKey('jpg'), caption: null, ...fields};
  workPhotos = [...workPhotos, photo];
  return photo;
};

beforeEach(() => {
  pro = createPro();
  workPhotos = [];
  server.overrideRoute('GET /pros/{id}', () => ({
    data: {...serializePro(pro), trades: ['plumbing'], workPhotos},
  }));
  server.stubResponse('GET /pros/{id}/reviews', {data: {items: [], nextCursor: null}});
});

describe('a pro profile that is opened from a quote', () => {
  const openProfile = async () => {
    const job = createJob();
    createQuote(job, pro);
    await openOwnJob(job);
    await pressButton('Imran Khan');
  };

  test('hires the pro and returns to the job', async () => {
    await openProfile();

    await pressButton('Hire for AED 250');
    await pressButton('Hire and share contacts');

    expect(getHeading('Your pro')).toBeOnTheScreen();
  });

  test('shows the stars of a review whose author deleted their account', async () => {
    const review = {
      id: server.database.createId(),
      stars: 4,
      comment: null,
      clientName: null,
      createdAt: pro.createdAt,
    };
    server.stubResponse('GET /pros/{id}/reviews', {data: {items: [review], nextCursor: null}});

    await openProfile();

    expect(screen.getByText('Deleted account')).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: '4 stars'})).toBeOnTheScreen();
  });

  test('opens a work photo with its caption', async () => {
    addWorkPhoto({caption: 'New shower'});
    await openProfile();

    await pressButton('Photo 1 of 1');

    expect(getActiveLayer().getByText('New shower')).toBeOnTheScreen();
  });
});

describe('My work photos', () => {
  const openWorkPhotos = async () => {
    await renderApp({user: pro});
    await pressControl('tab', 'Profile');
    await pressButton('My work photos');
  };

  test('lists a photo after it is added', async () => {
    server.overrideRoute('POST /me/work-photos', (_handleRequest, {body}) => ({
      status: 201,
      data: addWorkPhoto(body),
    }));
    await openWorkPhotos();
    await pressButton('Add a photo');
    await pressButton('Gallery');
    await fillField('Caption', 'New shower');

    await pressButton('Add to my profile');

    expect(screen.getByText('1 of 30')).toBeOnTheScreen();
    expect(screen.getByText('New shower')).toBeOnTheScreen();
  });

  test('deletes a photo after a confirmation', async () => {
    addWorkPhoto();
    server.overrideRoute('DELETE /me/work-photos/{id}', (_handleRequest, {pathId}) => {
      workPhotos = workPhotos.filter(photo => photo.id !== pathId);
      return {status: 204};
    });
    await openWorkPhotos();

    await pressButton('Remove photo');
    await pressButton('Delete photo');

    expect(getHeading('No work photos yet')).toBeOnTheScreen();
  });

  test('takes no more than 30', async () => {
    createRows(30, () => addWorkPhoto());

    await openWorkPhotos();

    expect(screen.getByText(/You have 30 work photos/)).toBeOnTheScreen();
    expect(queryButton('Add a photo')).toBeNull();
  });
});

test("editing a pro's name keeps the rest of the profile", async () => {
  const expectedProfile = {...pro.pro};
  await renderApp({user: pro});
  await pressControl('tab', 'Profile');
  await pressButton('Edit profile');
  await fillField('Your name or company name', 'Khan Plumbing');

  await pressButton('Save changes');

  expect(screen.getByText('Khan Plumbing')).toBeOnTheScreen();
  expect(pro.pro).toEqual(expectedProfile);
});
