import {screen} from '@testing-library/react-native';

import {throwNetworkError} from '../../dev/fakes/server/FakeServer';
import {
  ADDRESS,
  createClient,
  createJob,
  createQuote,
  createRequest,
  createRows,
  fillField,
  fillJobForm,
  fillRequestForm,
  getButton,
  getField,
  getHeading,
  listRequestBodies,
  openJobForm,
  openRequestForm,
  platform,
  pressButton,
  pressControl,
  queryButton,
  readStorageText,
  restartApp,
  server,
  setNetworkConnected,
  startJobPost,
  startRequestPost,
} from '../support';

const listUploadedFileNames = () =>
  listRequestBodies('POST /media').map(body => body.get('file').name);

const publishWithLostResponse = async route => {
  const restoreRoute = server.dropResponse(route);
  await pressButton('Publish');
  restoreRoute();
};

describe('a job with two photos', () => {
  beforeEach(async () => {
    await openJobForm();
    await fillJobForm();
    platform.photoPicker.photoUris = ['file:///cache/sink.jpg', 'file:///cache/pipe.jpg'];
    await pressButton('Gallery');
  });

  test('a retry uploads only the photo that failed', async () => {
    const [firstName, secondName] = platform.draftFiles.files.keys();
    const restoreRoute = server.overrideRoute('POST /media', (handleRequest, {body}) =>
      body.get('file').name === secondName ? throwNetworkError() : handleRequest(),
    );
    await pressButton('Publish');
    restoreRoute();

    await pressButton('Publish');

    expect(listUploadedFileNames()).toEqual([firstName, secondName, secondName]);
    expect(server.database.jobs[0].photoKeys).toEqual([...server.database.mediaKeys]);
  });

  test('uploads that the server has deleted since are uploaded again', async () => {
    const restoreRoute = server.failRequest('POST /jobs');
    await pressButton('Publish');
    restoreRoute();
    server.database.mediaKeys.clear();

    await pressButton('Publish');

    expect(listUploadedFileNames()).toHaveLength(4);
    expect(server.database.jobs[0].photoKeys).toEqual([...server.database.mediaKeys]);
  });

  test('a missing draft file is removed and reported before anything is published', async () => {
    const [firstName] = platform.draftFiles.files.keys();
    platform.draftFiles.files.delete(firstName);

    await pressButton('Publish');

    expect(screen.getByText(/A photo or voice note is no longer available/)).toBeOnTheScreen();
    expect(getButton('Photo 1 of 1')).toBeOnTheScreen();
    expect(server.database.jobs).toEqual([]);
  });

  test('each upload shows its progress while the button is busy', async () => {
    server.holdResponse('POST /media');

    await pressButton('Publish');

    expect(screen.getAllByRole('progressbar', {name: 'Uploading'})).toHaveLength(2);
    expect(getButton('Publish')).toBeBusy();
  });

  test('the draft survives a restart', async () => {
    await restartApp();
    await startJobPost();

    expect(getField('Title')).toHaveDisplayValue('Leaking sink');
    expect(getButton('Photo 2 of 2')).toBeOnTheScreen();
    expect(platform.draftFiles.files.size).toBe(2);
  });

  test('"Start over" keeps the draft until it is confirmed', async () => {
    await pressButton('Back');
    await startJobPost();

    await pressButton('Start over');
    await pressButton('Keep it');

    expect(getField('Title')).toHaveDisplayValue('Leaking sink');
  });

  test('"Start over" discards the draft and its files', async () => {
    await pressButton('Back');
    await startJobPost();

    await pressButton('Start over');
    await pressButton('Delete draft');

    expect(getField('Title')).toHaveDisplayValue('');
    expect(readStorageText()).not.toContain('Leaking sink');
    expect(platform.draftFiles.files.size).toBe(0);
  });

  test('publishing discards the draft and its files', async () => {
    await pressButton('Publish');
    await pressButton('Back');

    await startJobPost();

    expect(getField('Title')).toHaveDisplayValue('');
    expect(platform.draftFiles.files.size).toBe(0);
  });
});

describe('after the response to a published job was lost', () => {
  beforeEach(async () => {
    await openJobForm();
    await fillJobForm();
    await publishWithLostResponse('POST /jobs');
  });

  test('the form is blank once My Jobs lists the job', async () => {
    await pressButton('Back');

    await startJobPost();

    expect(getField('Title')).toHaveDisplayValue('');
  });

  test('the next job does not overwrite the listed one', async () => {
    await pressButton('Back');
    await startJobPost();
    await fillJobForm();
    await fillField('Title', 'Blocked drain');

    await pressButton('Publish');

    expect(server.database.jobs).toMatchObject([{title: 'Leaking sink'}, {title: 'Blocked drain'}]);
  });

  test('a retry after a restart opens the same job and edits nothing', async () => {
    server.failRequest('GET /jobs');
    await restartApp();
    await startJobPost();

    await pressButton('Publish');

    expect(getHeading('Your job')).toBeOnTheScreen();
    expect(server.database.jobs).toHaveLength(1);
    expect(server.listRequests('PUT /jobs/{id}')).toEqual([]);
  });

  test('a retry saves the edits made since', async () => {
    await fillField('Title', 'Leaking kitchen sink');

    await pressButton('Publish');

    expect(server.database.jobs).toMatchObject([{title: 'Leaking kitchen sink'}]);
    expect(screen.getByText('Leaking kitchen sink')).toBeOnTheScreen();
  });

  test('edits that the server rejects are reported and stay in the draft', async () => {
    createQuote(server.database.jobs[0]);
    await fillField('Title', 'Leaking kitchen sink');

    await pressButton('Publish');

    expect(screen.getByText(/Your later edits could not be applied/)).toBeOnTheScreen();
    expect(platform.storage.items.get('persist:drafts')).toContain('Leaking kitchen sink');
  });
});

test('a retry after a lost response gives one material request', async () => {
  await openRequestForm();
  await fillRequestForm();
  await publishWithLostResponse('POST /requests');

  await pressButton('Publish');

  expect(getHeading('Your request')).toBeOnTheScreen();
  expect(server.database.materialRequests).toHaveLength(1);
});

test('a removed item stays removed in the restored draft', async () => {
  await openRequestForm();
  await fillField('Item 1', 'Roof tiles');
  await pressButton('Add another item');
  await fillField('Item 2', 'Door frames');
  await pressButton('Remove item 1');

  await restartApp();
  await startRequestPost();

  expect(getField('Item 1')).toHaveDisplayValue('Door frames');
  expect(screen.queryByLabelText('Item 2')).toBeNull();
});

test('"Ask shops" leaves no job draft behind', async () => {
  await openJobForm();
  await pressControl('radio', 'Building materials');
  await pressButton('Ask shops');
  await pressButton('Back');

  await startJobPost();

  expect(screen.queryByText('This is your unsent draft.')).toBeNull();
});

test('Publish checks connectivity before the fields', async () => {
  await openJobForm();
  await setNetworkConnected(false);

  await pressButton('Publish');

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  expect(screen.queryByText('Choose the kind of work.')).toBeNull();
});

test('a new job starts with the address of the latest one', async () => {
  const client = createClient();
  createJob(client);

  await openJobForm({user: client});

  expect(getField('District')).toHaveDisplayValue(ADDRESS.district);
  expect(getField('Exact address')).toHaveDisplayValue(ADDRESS.addressText);
  expect(screen.getByText(`${ADDRESS.exactLat}, ${ADDRESS.exactLng}`)).toBeOnTheScreen();
});

describe('the limit of 10 open posts', () => {
  test('replaces the job form', async () => {
    const client = createClient();
    createRows(10, () => createJob(client));

    await openJobForm({user: client});

    expect(screen.getByText(/You can have 10 open jobs/)).toBeOnTheScreen();
    expect(queryButton('Publish')).toBeNull();
  });

  test('replaces the request form', async () => {
    const client = createClient();
    createRows(10, () => createRequest(client));

    await openRequestForm(client);

    expect(screen.getByText(/You can have 10 open requests/)).toBeOnTheScreen();
  });

  test('allows the tenth job', async () => {
    const client = createClient();
    createRows(9, () => createJob(client));
    await openJobForm({user: client});
    await fillJobForm();

    await pressButton('Publish');

    expect(getHeading('Your job')).toBeOnTheScreen();
  });
});
