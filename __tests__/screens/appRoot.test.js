import {getHeading, openJobForm, platform, pressButton, renderApp} from '../support';

test('the native splash is hidden once the app has rendered', async () => {
  await renderApp();

  expect(platform.splash.isVisible).toBe(false);
});

describe('a render error', () => {
  const FailingMapView = () => {
    throw new Error('MapView failed to render');
  };

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    await openJobForm({MapView: FailingMapView});
    consoleSpy.mockRestore();
  });

  test('shows the error screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('offers a restart', async () => {
    await pressButton('Restart Hirfa');

    expect(platform.restartCount).toBe(1);
  });
});
