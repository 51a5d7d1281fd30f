/** The server serves the web build, so they share an origin. */
export const SERVER_URL = window.location.origin;
