import Constants from 'expo-constants';

const defaultServerPort = 8080;

/** Returns `EXPO_PUBLIC_API_URL`, or the server on the host that serves the bundle. */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');

  const bundlerHost = Constants.expoConfig?.hostUri;
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${defaultServerPort}`;
}
