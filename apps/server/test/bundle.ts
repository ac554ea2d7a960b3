/** The command line is tested as it ships, which also starts several times faster than its source. */
export default async function setup() {
  await import('../../../scripts/bundle-server.mjs');
}
