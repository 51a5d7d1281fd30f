import Constants from 'expo-constants';

const DEFAULT_PORT = 4000;

// In development the server is usually on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:${DEFAULT_PORT}`;
