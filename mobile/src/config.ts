/** The settings that a build fixes. An entry point hands them to `App`. */
export interface Config {
  apiUrl: string;
  version: string;
}
