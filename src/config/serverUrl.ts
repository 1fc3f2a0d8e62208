/** Returns the server address that Expo inlines from EXPO_PUBLIC_SERVER_URL at build time. */
export function getConfiguredServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built');
  }
  return serverUrl.replace(/\/+$/, '');
}
