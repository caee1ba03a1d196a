import './mockDeviceLibraries';

import {render} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

// The component name that MainActivity.kt and AppDelegate.swift request.
const MAIN_COMPONENT_NAME = 'Hirfa';

export const openRequest = jest.fn();

/** Replaces the phone's network stack. Requests stay pending and open no socket. */
class FakeXMLHttpRequest {
  open = openRequest;
  send = jest.fn();
  abort = jest.fn();
}

global.XMLHttpRequest = FakeXMLHttpRequest;
global.fetch = () => Promise.reject(new Error('Unexpected fetch call'));

const componentProviders = new Map();
jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation((name, getComponent) => componentProviders.set(name, getComponent));

// An import would be hoisted above the replacements, which index.js uses while it loads.
require('../../index');

/** Mounts the component that index.js registers, as the native host does. */
export const renderEntryPoint = () => {
  const MainComponent = componentProviders.get(MAIN_COMPONENT_NAME)();
  render(<MainComponent />);
};
