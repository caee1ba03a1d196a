import './mockDeviceLibraries';

import {Platform} from 'react-native';
import Config from 'react-native-config';

import {getApiUrl} from '~native/buildConfig';

describe('in a debug build', () => {
  beforeEach(() => {
    jest.replaceProperty(global, '__DEV__', true);
  });

  test.each([
    ['android', 'http://10.0.2.2:8000'],
    ['ios', 'http://localhost:8000'],
  ])('%s defaults to %s', (platformName, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platformName);
    Config.API_URL = undefined;

    expect(getApiUrl()).toBe(expectedUrl);
  });

  test('API_URL overrides the default', () => {
    Config.API_URL = 'http://dev.example.test:8000';

    expect(getApiUrl()).toBe('http://dev.example.test:8000');
  });
});

describe('in a release build', () => {
  beforeEach(() => {
    jest.replaceProperty(global, '__DEV__', false);
  });

  test('the trailing slash of API_URL is removed', () => {
    Config.API_URL = 'https://api.example.test/';

    expect(getApiUrl()).toBe('https://api.example.test');
  });

  test.each([undefined, '', 'http://api.example.test'])('API_URL=%p is rejected', apiUrl => {
    Config.API_URL = apiUrl;

    expect(getApiUrl).toThrow('API_URL must start with https://');
  });
});
