import {parsePhoneNumberWithError} from 'libphonenumber-js';

// Each `scope` is a page or a locator. A string `name` must equal the whole accessible name.

export const getButton = (scope, name) => scope.getByRole('button', {name, exact: true});

export const getField = (scope, name) => scope.getByRole('textbox', {name, exact: true});

export const getHeading = (scope, name) => scope.getByRole('heading', {name, exact: true});

export const getRadio = (scope, name) => scope.getByRole('radio', {name, exact: true});

export const getTab = (scope, name) => scope.getByRole('tab', {name, exact: true});

/** Unlike `getByRole`, `getByText` also matches the mounted screens behind the current one. */
export const getScreenText = (page, text) =>
  page.getByText(text, {exact: true}).and(page.locator(':not([aria-hidden="true"] *)'));

/** The name starts with `title`, which excludes a toast about the same post. */
export const getCard = (page, title) => getButton(page, new RegExp(`^${title}`));

export const getOfferColumn = (page, name) => page.getByRole('group', {name: `Offer from ${name}`});

export const getCallButton = (page, user) =>
  getButton(page, `Call ${parsePhoneNumberWithError(user.phone).formatInternational()}`);
