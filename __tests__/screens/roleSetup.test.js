import {screen} from '@testing-library/react-native';

import {createFakeLocation, createFakePermissions} from '../../dev/fakes/systemFakes';
import {
  createUser,
  emitEvent,
  fillField,
  getField,
  getHeading,
  listRequestBodies,
  platform,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  restartApp,
  server,
} from '../support';

describe('role setup', () => {
  const openTradesStep = async () => {
    await renderApp({user: createUser()});
    await pressButton('I am a pro');
    await fillField('Your name or company name', ' Imran Khan ');
    await pressButton('Continue');
  };

  const fillProSteps = async () => {
    await openTradesStep();
    await pressControl('checkbox', 'Plumbing');
    await pressControl('checkbox', 'Tiling');
    await pressButton('Continue');
    await fillField('Radius (km)', '15');
    await pressButton('Use my current location');
    await pressButton('Continue');
    await fillField('Licence number', 'DED-1001');
    await pressButton('Gallery');
  };

  test("saves every field of a pro's steps", async () => {
    await fillProSteps();

    await pressButton('Finish');

    const [licencePhotoKey] = server.database.mediaKeys;
    expect(listRequestBodies('PUT /me/profile')).toEqual([
      {
        role: 'pro',
        displayName: 'Imran Khan',
        baseLat: platform.location.position.lat,
        baseLng: platform.location.position.lng,
        pro: {
          kind: 'technician',
          trades: ['plumbing', 'tiling'],
          radiusKm: 15,
          licenceNo: 'DED-1001',
          licencePhotoKey,
        },
      },
    ]);
  });

  test('leads a shop to its inbox', async () => {
    await renderApp({user: createUser()});
    await pressButton('I run a material shop');
    await fillField('Shop name', 'Gulf Cement');
    await fillField('Your name', 'Yusuf Ali');
    await pressButton('Continue');
    await pressControl('checkbox', 'Steel');
    await pressButton('Continue');
    await pressButton('Use my current location');

    await pressButton('Finish');

    expect(getHeading('Inbox')).toBeOnTheScreen();
  });

  test('stays on a step that is incomplete', async () => {
    await openTradesStep();

    await pressButton('Continue');

    expect(screen.getByRole('alert', {name: 'Choose at least one.'})).toBeOnTheScreen();
  });

  test("an incomplete step of one role does not block another role's setup", async () => {
    await openTradesStep();
    await pressButton('Continue');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('I need work done');
    await pressButton('Continue');
    await pressButton('Use my current location');

    await pressButton('Finish');

    expect(getHeading('My Jobs')).toBeOnTheScreen();
  });

  test('a licence photo is not uploaded when the user becomes a client instead', async () => {
    await fillProSteps();
    await restartApp();
    await pressButton('I need work done');
    await pressButton('Continue');

    await pressButton('Finish');

    expect(getHeading('My Jobs')).toBeOnTheScreen();
    expect(server.database.mediaKeys.size).toBe(0);
  });

  test('keeps its values through a restart', async () => {
    await openTradesStep();

    await restartApp();
    await pressButton('I am a pro');

    expect(getField('Your name or company name')).toHaveDisplayValue(/Imran Khan/);
  });
});

describe('base location', () => {
  const openLocationStep = async platformOverrides => {
    await renderApp({user: createUser(), ...platformOverrides});
    await pressButton('I need work done');
    await fillField('Your name', 'Mariam Saeed');
    await pressButton('Continue');
  };

  test('a denied permission leads to the manual pin', async () => {
    await openLocationStep({
      permissions: createFakePermissions({dialogResults: {location: 'denied'}}),
    });

    await pressButton('Use my current location');

    expect(getHeading('Set the location')).toBeOnTheScreen();
    expect(queryButton('Use my current location')).toBeNull();
  });

  test('a missing GPS fix is explained', async () => {
    await openLocationStep({location: createFakeLocation({position: null})});

    await pressButton('Use my current location');

    expect(screen.getByText(/We could not find your location/)).toBeOnTheScreen();
  });

  test('dragging the map sets the pin', async () => {
    await openLocationStep();
    await pressButton('Set a pin on the map');
    const map = screen.getByTestId('map-view', {includeHiddenElements: true});

    await emitEvent(map, 'centerChange', {lat: 25.2, lng: 55.3});
    await pressButton('Use this location');

    expect(screen.getByText('25.20000, 55.30000')).toBeOnTheScreen();
  });

  test('without a Maps key, coordinates in Arabic digits set the pin', async () => {
    await openLocationStep({MapView: null});
    await pressButton('Set a pin on the map');

    await fillField('Coordinates', '٢٥٫٢، ٥٥٫٣');
    await pressButton('Use this location');
    await pressButton('Finish');

    expect(listRequestBodies('PUT /me/profile')).toMatchObject([{baseLat: 25.2, baseLng: 55.3}]);
  });

  test('text that is not a coordinate pair is rejected', async () => {
    await openLocationStep({MapView: null});
    await pressButton('Set a pin on the map');

    await fillField('Coordinates', '25.2');
    await pressButton('Use this location');

    expect(screen.getByRole('alert', {name: /latitude and longitude/})).toBeOnTheScreen();
  });
});
