import {render, screen} from '@testing-library/react-native';

import App from '~App';

import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {createFakeLayoutDirection} from '../../dev/fakes/systemFakes';
import {flushUpdates} from './clock';
import {server} from './server';
import {seedSession} from './store';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mocks record their calls, which would keep every unmounted tree in memory.
afterEach(() => {
  jest.clearAllMocks();
});

/** @type {ReturnType<typeof createFakePlatform>} The fakes of the app that is rendered. */
export let platform;

/** Renders the app on the current test's server, signed in as `user` if one is given. */
export const renderApp = async ({user, ...platformOverrides} = {}) => {
  platform = createFakePlatform({httpAdapter: server.httpAdapter, ...platformOverrides});
  if (user) {
    await seedSession(platform, user);
  }
  render(<App platform={platform} />);
  await flushUpdates();
};

/** Simulates a process kill, then renders the app again with the persistent fakes. */
export const restartApp = async () => {
  const {storage, draftFiles, connectivity, permissions, locale, layoutDirection} = platform;
  screen.unmount();
  jest.clearAllTimers();
  await renderApp({
    storage,
    draftFiles,
    connectivity,
    permissions,
    locale,
    layoutDirection: createFakeLayoutDirection({direction: layoutDirection.storedDirection}),
  });
};

/** Returns every value of the phone's storage as one string. */
export const readStorageText = () => [...platform.storage.items.values()].join('\n');
