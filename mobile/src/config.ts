/** The settings that a build fixes. An entry point hands them to `App`. */
export interface Config {
  apiUrl: string;
  version: string;
  /** Who publishes the app, and where users can write to them. */
  publisher?: { name?: string; email?: string };
}
