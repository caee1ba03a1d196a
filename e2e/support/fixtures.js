import {test as baseTest, expect} from '@playwright/test';
import {ApiClient} from './ApiClient';
import {DataFactory} from './DataFactory';
import {createDeviceStateEntries} from './deviceState';
import {PREVIEW_URL} from './environment';
import {startNetworkLog} from './NetworkLog';
import {createSessionEntries} from './storedSession';

const recordAppErrors = (context, appErrors) => {
  context.on('weberror', webError => appErrors.push(`uncaught: ${webError.error().message}`));
  context.on('console', message => {
    // Chromium's own messages, such as the one for a 409 response, have no arguments.
    const isFromApp = message.args().length > 0;
    if (isFromApp && ['warning', 'error'].includes(message.type())) {
      appErrors.push(`console ${message.type()}: ${message.text()}`);
    }
  });
};

export const test = baseTest.extend({
  api: ({request}, provide) => provide(new ApiClient(request)),

  factory: ({api}, provide) => provide(new DataFactory(api)),

  /**
   * `openDevice(user, options)` opens the app in a new browser context and resolves with its page.
   * The app has a session of its own for `user`, or is signed out without one. `options` takes
   * `deviceState` (see `dev/preview/deviceState.js`), `hasLiveEvents` and Playwright's context
   * options.
   *
   * An uncaught error or a console warning on any device fails the test.
   */
  openDevice: async ({browser, api, factory}, provide) => {
    const contexts = [];
    const appErrors = [];

    await provide(async (user, {deviceState, hasLiveEvents = true, ...contextOptions} = {}) => {
      const entries = createDeviceStateEntries({position: factory.origin, ...deviceState});
      if (user) {
        entries.push(...(await createSessionEntries(api, user.phone)));
      }
      const context = await browser.newContext({
        storageState: {cookies: [], origins: [{origin: PREVIEW_URL, localStorage: entries}]},
        ...contextOptions,
      });
      contexts.push(context);
      recordAppErrors(context, appErrors);
      if (!hasLiveEvents) {
        // A routed WebSocket does not reach the server unless its handler connects it.
        await context.routeWebSocket(/\/ws$/, () => {});
      }

      const page = await context.newPage();
      startNetworkLog(page);
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(appErrors, 'uncaught errors and console warnings').toEqual([]);
  },
});

export {expect};
