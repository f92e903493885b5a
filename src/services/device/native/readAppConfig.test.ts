import Config from 'react-native-config';

import { version } from '../../../../app.json';
import { readAppConfig } from './readAppConfig';

jest.mock('react-native-config', () => ({}));

test('a trailing slash is removed from API_URL', () => {
  Config.API_URL = 'https://wetside.example/';

  expect(readAppConfig()).toEqual({
    apiUrl: 'https://wetside.example',
    appVersion: version,
  });
});

test('a build without API_URL fails with an instruction', () => {
  Config.API_URL = undefined;

  expect(readAppConfig).toThrow('copy .env.example to .env');
});
