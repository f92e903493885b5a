/** Build-time settings that the entry point passes to `App`. */
export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}
