import Constants from 'expo-constants';

/** Set by `SERVER_URL` when the app is built. */
export const serverUrl = String(Constants.expoConfig?.extra?.serverUrl ?? 'http://localhost:3000');
