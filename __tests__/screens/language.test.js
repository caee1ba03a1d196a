import {screen} from '@testing-library/react-native';

import ar from '~translations/ar.json';
import en from '~translations/en.json';
import ur from '~translations/ur.json';

import {createFakeLayoutDirection} from '../../dev/fakes/systemFakes';
import {
  createClient,
  fillField,
  getButton,
  openJobForm,
  platform,
  pressButton,
  pressControl,
  readStorageText,
  renderApp,
  restartApp,
} from '../support';

const launchWithLocale = (languageCodes, direction) =>
  renderApp({
    locale: {getLanguageCodes: () => languageCodes},
    layoutDirection: createFakeLayoutDirection({direction}),
  });

describe('the first launch', () => {
  test.each([
    {languageCodes: ['ar', 'en'], direction: 'rtl', expected: ar},
    {languageCodes: ['fa', 'ur'], direction: 'rtl', expected: ur},
    {languageCodes: ['fr'], direction: 'ltr', expected: en},
  ])(
    'follows a phone set to $languageCodes without a restart',
    async ({languageCodes, direction, expected}) => {
      await launchWithLocale(languageCodes, direction);

      expect(getButton(expected.welcome.signIn)).toBeOnTheScreen();
      expect(platform.restartCount).toBe(0);
    },
  );
});

test('a change of direction restarts once', async () => {
  await launchWithLocale(['en'], 'ltr');

  await pressControl('radio', 'العربية');
  expect(platform.restartCount).toBe(1);

  await restartApp();
  expect(platform.restartCount).toBe(0);
  expect(platform.layoutDirection.getDirection()).toBe('rtl');
});

test('the language is in the storage when the restart begins', async () => {
  const storageTexts = [];
  await renderApp({restartApp: () => storageTexts.push(readStorageText())});

  await pressControl('radio', 'اردو');

  expect(storageTexts).toEqual([expect.stringContaining(String.raw`"language":"\"ur\""`)]);
});

test('a phone that ignores the new direction causes no restart loop', async () => {
  await launchWithLocale(['en'], 'ltr');
  await pressControl('radio', 'العربية');
  platform.layoutDirection.storedDirection = 'ltr';

  await restartApp();

  expect(platform.restartCount).toBe(0);
  expect(getButton(ar.welcome.signIn)).toBeOnTheScreen();
});

test('a change from Arabic to Urdu needs no restart', async () => {
  await launchWithLocale(['ar'], 'rtl');

  await pressControl('radio', 'اردو');

  expect(getButton(ur.welcome.signIn)).toBeOnTheScreen();
  expect(platform.restartCount).toBe(0);
});

test('English on an Arabic phone is left-to-right', async () => {
  await launchWithLocale(['ar'], 'rtl');

  await pressControl('radio', 'English');
  await restartApp();

  expect(getButton(en.welcome.signIn)).toBeOnTheScreen();
  expect(platform.layoutDirection.getDirection()).toBe('ltr');
});

describe('a signed-in user who changes to Arabic', () => {
  let client;

  beforeEach(async () => {
    client = createClient();
    await openJobForm({user: client});
    await fillField('Title', 'Unsent title');
    await pressButton('Back');
    await pressButton('Settings');
    await pressControl('radio', 'العربية');
    await restartApp();
  });

  test('keeps the session and the draft', async () => {
    await pressButton(ar.jobForm.title);

    expect(screen.getByDisplayValue('Unsent title')).toBeOnTheScreen();
  });

  test('has that language on the server', () => {
    expect(client.language).toBe('ar');
  });
});
