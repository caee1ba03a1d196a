import {LANGUAGES} from '~config/languages';
import {createDeviceStateEntries} from '../../support/deviceState';
import {PREVIEW_URL} from '../../support/environment';
import {test as baseTest} from '../../support/fixtures';
import {AppDriver} from './AppDriver';

const getLayoutState = locale => ({layoutDirection: LANGUAGES[locale].direction});

export const test = baseTest.extend({
  /** `openApp(user, options)` is `openDevice` in the variant's language, as an `AppDriver`. */
  openApp: ({openDevice, locale: variantLocale}, provide) =>
    provide(async (user, {locale = variantLocale, deviceState, ...options} = {}) => {
      const page = await openDevice(user, {
        locale,
        deviceState: {...getLayoutState(locale), ...deviceState},
        ...options,
      });
      const app = new AppDriver(page, locale);
      await page.getByRole('heading').first().waitFor();
      return app;
    }),

  /** `openSeedApp(phone, options)` is `openApp` for one of `SEED_PHONES`. */
  openSeedApp: ({openApp, locale: variantLocale}, provide) =>
    provide((phone, {locale = variantLocale} = {}) => {
      const entries = [
        ...JSON.parse(process.env.SEED_SESSIONS)[phone],
        ...createDeviceStateEntries(getLayoutState(locale)),
      ];
      const storageState = {cookies: [], origins: [{origin: PREVIEW_URL, localStorage: entries}]};
      return openApp(null, {locale, storageState});
    }),
});
