import Constants from 'expo-constants';

import { SERVER_URL_STORAGE_KEY } from './storageKeys';

// `npm run dev` sets this from PORT.
const SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '4000';

/** The dev server runs on the computer that served the bundle. */
export function getPhoneServerUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) {
    throw new Error(
      'expoConfig.hostUri is unset: open the dev entry in Expo Go or expo-dev-client',
    );
  }
  const { hostname } = new URL(`http://${hostUri}`);
  return `http://${hostname}:${SERVER_PORT}`;
}

/** `?server=` overrides the address. Navigation rewrites the URL, so the tab stores the value. */
export function getBrowserServerUrl(): string {
  const requestedUrl = new URLSearchParams(location.search).get('server');
  if (requestedUrl) {
    sessionStorage.setItem(SERVER_URL_STORAGE_KEY, new URL(requestedUrl).origin);
  }
  return (
    sessionStorage.getItem(SERVER_URL_STORAGE_KEY) ?? `http://${location.hostname}:${SERVER_PORT}`
  );
}
