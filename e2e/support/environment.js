import fs from 'node:fs';
import path from 'node:path';

const DEV_DATABASE_NAME = 'hirfa_dev';
const CHROMIUM_FILE_NAMES = ['chromium', 'chromium-browser'];

export const API_PORT = process.env.E2E_API_PORT ?? '8001';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '4173';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const getSampleMediaPath = fileName => path.resolve(__dirname, '../../dev/media', fileName);

/** Returns `DATABASE_URL` with its database name replaced by `E2E_DATABASE_NAME`. */
export const getTestDatabaseUrl = () => {
  const databaseName = process.env.E2E_DATABASE_NAME || 'hirfa_e2e';
  const url = new URL(process.env.DATABASE_URL || `postgresql:///${DEV_DATABASE_NAME}`);
  if (databaseName === DEV_DATABASE_NAME || url.pathname === `/${databaseName}`) {
    throw new Error(
      `E2E_DATABASE_NAME '${databaseName}' names the dev database, which the tests would reset.`,
    );
  }
  url.pathname = `/${databaseName}`;
  return url.href;
};

export const findChromiumPath = () => {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_FILE_NAMES.map(fileName => path.join(directory, fileName)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH || candidatePaths.find(fs.existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
};
