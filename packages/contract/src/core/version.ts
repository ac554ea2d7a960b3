import release from '../../../../package.json';

/** The release's version, which the server and the app share. It is set in the root package.json only. */
export const VERSION = release.version;

/** Carries the app's version on each request. The socket's handshake has it as `auth.version`. */
export const VERSION_HEADER = 'x-app-version';
