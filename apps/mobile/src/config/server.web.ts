/** The server serves the web version itself. */
export const serverUrl = window.location.origin;
