/** The helpers of screen tests. Importing them gives each test a new server and a fake clock. */
export * from './app';
export * from './clock';
export * from './deviceEvents';
export * from './fixtures';
export * from './flows';
export * from './interactions';
export * from './server';
