export interface AppConfig {
  /** Address of the union's API, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}
