import Config from 'react-native-config';

import { version } from '../../../../app.json';
import type { AppConfig } from '../../../config';

/** Reads the values that the native build copied from `.env`. */
export function readAppConfig(): AppConfig {
  if (!Config.API_URL) {
    throw new Error(
      'API_URL is not set: copy .env.example to .env and rebuild.',
    );
  }
  return { apiUrl: Config.API_URL.replace(/\/+$/, ''), appVersion: version };
}
