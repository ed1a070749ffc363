import type { AppConfig } from '../src/services';

/** Replaced at build time by Vite and Babel with the value from server-url.js. */
declare const __DEV_SERVER_URL__: string;

export const devConfig: AppConfig = { serverUrl: __DEV_SERVER_URL__ };
