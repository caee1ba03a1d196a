import {screen, waitFor} from '@testing-library/react-native';

import {existingPaths} from './fakeFileAccess';
import {openRequest, renderEntryPoint} from './renderEntryPoint';

// The Jest preset resolves platform-specific files as iOS.
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android'),
);
jest.useFakeTimers();

test('index.js reaches the Welcome screen on Android', async () => {
  renderEntryPoint();

  expect(await screen.findByRole('button', {name: 'Sign in with your phone'})).toBeOnTheScreen();
});

test('a launch without a session deletes the image cache', async () => {
  existingPaths.add('/app/cache/image_cache');

  renderEntryPoint();

  await waitFor(() => expect(existingPaths).not.toContain('/app/cache/image_cache'));
});

test('without .env, requests go to the host of the emulator', async () => {
  renderEntryPoint();

  await waitFor(() => expect(openRequest).toHaveBeenCalled());
  const [, url] = openRequest.mock.lastCall;
  expect(new URL(url).origin).toBe('http://10.0.2.2:8000');
});
