/** The server serves the web build, so they share an origin. */
export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
