import Constants from 'expo-constants';

import { getApiUrl } from './api-url';

jest.mock('expo-constants', () => ({ expoConfig: null }));

test('the configured address wins over the Metro host and loses its trailing slash', () => {
  Constants.expoConfig = { extra: { apiUrl: 'https://api.test/' }, hostUri: '192.0.2.5:8081' };

  expect(getApiUrl()).toBe('https://api.test');
});

test.each([
  ['192.0.2.5:8081', 'http://192.0.2.5:8000'],
  ['[2001:db8::5]:8081', 'http://[2001:db8::5]:8000'],
])('with no configured address, the Metro host %s gives %s', (hostUri, expectedUrl) => {
  Constants.expoConfig = { extra: {}, hostUri };

  expect(getApiUrl()).toBe(expectedUrl);
});

test('a release build with no address throws an error that names the variable', () => {
  Constants.expoConfig = { extra: {} };

  expect(getApiUrl).toThrow('BANDSTEP_API_URL');
});
