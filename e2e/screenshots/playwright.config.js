import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';
import {PROJECT_DIRECTORY} from './support/paths';

// One variant: `npm run screenshots -- --project ar-dark`. One scene: `-- --grep "hire sheet"`.
export default defineConfig({
  ...baseConfig,
  testDir: 'scenes',
  testMatch: '*.js',
  outputDir: `${PROJECT_DIRECTORY}/test-results`,
  globalSetup: './support/seedDatabase.js',
  reporter: [['list'], ['./support/ContactSheetReporter.js']],
  timeout: 180_000,
  use: {...baseConfig.use, contextOptions: {reducedMotion: 'reduce'}},
  projects: [
    {name: 'en-light', use: {locale: 'en'}},
    {name: 'ar-dark', use: {locale: 'ar', colorScheme: 'dark'}},
    {name: 'ur-light', use: {locale: 'ur'}},
    {name: 'en-small', use: {locale: 'en', viewport: {width: 320, height: 568}}},
    {name: 'readme', testDir: '.', testMatch: 'readmeStrip.js', use: {locale: 'en'}},
  ],
  webServer: baseConfig.webServer.map(server => ({...server, cwd: PROJECT_DIRECTORY})),
});
