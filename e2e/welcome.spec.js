import {expect, test} from './support/fixtures';

test('a new installation opens on the Welcome screen', async ({openDevice}) => {
  const page = await openDevice();

  await expect(page.getByRole('button', {name: 'Sign in with your phone'})).toBeVisible();
});
