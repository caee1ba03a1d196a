import {execFileSync} from 'node:child_process';
import {request} from '@playwright/test';
import accounts from '../../../dev/accounts.json';
import baseConfig from '../../../playwright.config';
import {ApiClient} from '../../support/ApiClient';
import {createSessionEntries} from '../../support/storedSession';
import {PROJECT_DIRECTORY} from './paths';

/**
 * Inserts the sample data and signs each test login in once, because concurrent sign-ins of one
 * phone number invalidate each other's codes. Workers read the sessions from `SEED_SESSIONS`.
 */
export default async function seedDatabase() {
  const apiServer = baseConfig.webServer.find(server => server.name === 'api');
  execFileSync('dev/server-python', ['-m', 'dev.seed'], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...apiServer.env},
  });

  const requestContext = await request.newContext();
  const api = new ApiClient(requestContext);
  const entriesByPhone = {};
  for (const {phone} of accounts) {
    entriesByPhone[phone] = await createSessionEntries(api, phone);
  }
  await requestContext.dispose();
  process.env.SEED_SESSIONS = JSON.stringify(entriesByPhone);
}
