import {createEmitter} from './createEmitter';

/** Pass the same instance to a second platform to simulate a restart. */
export const createFakeStorage = (initialItems = {}) => {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
};

export const createFakeConnectivity = ({isConnected = true} = {}) => {
  const emitter = createEmitter();
  const connectivity = {
    isConnected,
    subscribe: listener => {
      listener(connectivity.isConnected);
      return emitter.subscribe(listener);
    },
    setConnected: value => {
      connectivity.isConnected = value;
      emitter.emit(value);
    },
  };
  return connectivity;
};

/**
 * `statuses` holds the current status by permission name (default `undetermined`), and
 * `dialogResults` the status that the system dialog sets (default `granted`).
 */
export const createFakePermissions = ({statuses = {}, dialogResults = {}} = {}) => {
  const permissions = {
    statuses: {...statuses},
    dialogResults: {...dialogResults},
    requestedNames: [],
    getStatus: async name => permissions.statuses[name] ?? 'undetermined',
    requestPermission: async name => {
      permissions.requestedNames.push(name);
      if ((await permissions.getStatus(name)) === 'undetermined') {
        permissions.statuses[name] = permissions.dialogResults[name] ?? 'granted';
      }
      return permissions.statuses[name];
    },
  };
  return permissions;
};

/** A `position` of null simulates a missing GPS fix. */
export const createFakeLocation = ({position = {lat: 25.1124, lng: 55.1986}} = {}) => {
  const location = {
    position,
    getCurrentPosition: async () => {
      if (!location.position) {
        throw new Error('no GPS fix: location.position is null');
      }
      return location.position;
    },
  };
  return location;
};

/** Passes each link to `openUrl` as a `tel:`, `geo:` or `app-settings:` URL. */
export const createLinks = openUrl => ({
  openPhoneCall: async phone => openUrl(`tel:${phone}`),
  openDirections: async ({lat, lng}) => openUrl(`geo:${lat},${lng}`),
  openSettings: async () => openUrl('app-settings:'),
});

/** Records each link in `openedLinks`, or rejects it when `hasHandler` is false. */
export const createFakeLinks = ({hasHandler = true} = {}) => {
  const openedLinks = [];
  const recordLink = url => {
    if (!hasHandler) {
      throw new Error(`no installed app handles '${url}'`);
    }
    openedLinks.push(url);
  };
  return {openedLinks, ...createLinks(recordLink)};
};

/** As on a phone, `setDirection` changes `storedDirection` and not the direction in effect. */
export const createFakeLayoutDirection = ({direction = 'ltr'} = {}) => {
  const layoutDirection = {
    storedDirection: direction,
    getDirection: () => direction,
    setDirection: async value => {
      layoutDirection.storedDirection = value;
    },
  };
  return layoutDirection;
};

export const createFakeSplash = () => {
  const splash = {
    isVisible: true,
    hide: async () => {
      splash.isVisible = false;
    },
  };
  return splash;
};
