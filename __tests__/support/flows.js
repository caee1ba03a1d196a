/** Setup steps that screen tests share. An `open` function renders the app. */
import {SIGN_IN_CODE} from '../../dev/fakes/server/accountRoutes';
import {renderApp} from './app';
import {emitRecordingProgress} from './deviceEvents';
import {
  ADDRESS,
  createClient,
  createJob,
  createPro,
  createRequest,
  createShop,
  JOB_INPUT,
} from './fixtures';
import {fillField, pressButton, pressControl} from './interactions';
import {server} from './server';

const getUser = userId => server.database.users.find(user => user.id === userId);

export const requestCode = async phone => {
  await pressButton('Sign in with your phone');
  await fillField('Phone number', phone);
  await pressButton('Send code');
};

export const signIn = async user => {
  await requestCode(user.phone);
  await fillField('Six-digit code', SIGN_IN_CODE);
};

export const signOut = async () => {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
};

export const startJobPost = async () => {
  await pressButton('Post');
  await pressButton('Repair or building job');
};

export const openJobForm = async ({user = createClient(), ...platformOverrides} = {}) => {
  await renderApp({user, ...platformOverrides});
  await startJobPost();
};

export const startRequestPost = async () => {
  await pressButton('Post');
  await pressButton('Building materials');
};

export const openRequestForm = async (user = createClient()) => {
  await renderApp({user});
  await startRequestPost();
};

export const openQuoteForm = async () => {
  createJob();
  await renderApp({user: createPro()});
  await pressButton('Send quote');
};

export const openReplyForm = async () => {
  createRequest();
  await renderApp({user: createShop()});
  await pressButton('Send reply');
};

export const openOwnJob = async job => {
  await renderApp({user: getUser(job.clientId)});
  await pressButton(job.title);
};

export const openOwnRequest = async request => {
  await renderApp({user: getUser(request.requesterId)});
  await pressControl('tab', 'Materials');
  await pressButton(request.items[0].name);
};

const fillAddress = async () => {
  await fillField('District', ADDRESS.district);
  await fillField('Exact address', ADDRESS.addressText);
};

/** Fills the required fields. */
export const fillJobForm = async () => {
  await pressControl('radio', 'Plumbing');
  await fillField('Title', JOB_INPUT.title);
  await fillAddress();
};

/** Fills the required fields. */
export const fillRequestForm = async () => {
  await pressControl('radio', 'Cement');
  await fillField('Quantity', '50');
  await pressControl('radio', 'Tomorrow');
  await fillAddress();
};

export const recordVoiceNote = async durationSeconds => {
  await pressButton('Record a voice note');
  await emitRecordingProgress(durationSeconds);
  await pressButton('Stop and keep');
};
