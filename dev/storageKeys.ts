/** The AsyncStorage key (localStorage in a browser) of the session token. */
export const TOKEN_STORAGE_KEY = 'foyer.dev.sessionToken';

/** The sessionStorage key of the address that `?server=` selected for this browser tab. */
export const SERVER_URL_STORAGE_KEY = 'foyer.dev.serverUrl';
