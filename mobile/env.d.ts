/** Inlined by Babel from `scripts/build-settings.js`. */
declare module '@env' {
  /** Always set in a release, which Metro refuses to bundle without it. */
  export const API_URL: string | undefined;
  export const PUBLISHER_NAME: string | undefined;
  export const PUBLISHER_EMAIL: string | undefined;
  export const HAS_ANDROID_MAPS_KEY: 'true' | 'false';
}
