import Constants from 'expo-constants';

const DEV_API_PORT = 8000;

/** Returns the configured API address or, in development, the API on the host that runs Metro. */
export function getApiUrl(): string {
  const configuredUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (metroHost) return `http://${metroHost}:${DEV_API_PORT}`;

  throw new Error('BANDSTEP_API_URL was not set when this app was built.');
}
