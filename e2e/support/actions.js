import {getSampleMediaPath} from './environment';
import {getButton, getCard, getField, getRadio} from './locators';

/** Starts on the Welcome screen. `phone` is typed in its national form, as a local user does. */
export const signIn = async (page, api, phone) => {
  await getButton(page, 'Sign in with your phone').click();
  await getField(page, 'Phone number').fill(phone.replace('+971', '0'));
  await getButton(page, 'Send code').click();
  const codeField = getField(page, 'Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await api.getLatestCode(phone));
};

/** `fileNames` are files of `dev/media/`. */
export const addGalleryPhotos = async (page, fileNames) => {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Gallery').click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(fileNames.map(getSampleMediaPath));
  await getButton(page, `Photo ${fileNames.length} of ${fileNames.length}`).waitFor();
};

/** In the browser, a sheet holds the keyboard focus until it has faded out. */
export const waitForSheetClose = page => page.getByRole('dialog').waitFor({state: 'detached'});

export const openJobForm = async page => {
  await getButton(page, 'Post').click();
  await getButton(page, 'Repair or building job').click();
  await waitForSheetClose(page);
};

export const fillAddress = async page => {
  await getField(page, 'District').fill('Al Barsha');
  await getField(page, 'Exact address').fill('Villa 14, Street 23B');
};

/** Fills the required fields of a plumbing job. */
export const fillJobForm = async (page, title) => {
  await getRadio(page, 'Plumbing').click();
  await getField(page, 'Title').fill(title);
  await fillAddress(page);
};

export const openPost = (page, title) => getCard(page, title).click();

/** Starts on the comparison. */
export const hirePro = async (page, pro) => {
  await getButton(page, `Hire ${pro.displayName}`).click();
  await getButton(page, 'Hire and share contacts').click();
};
