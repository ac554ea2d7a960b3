import type { FastifyInstance } from 'fastify';

/** The school's own build of the phone app. */
export interface PhoneApp {
  id: string;
  /** SHA-256 fingerprints of the keys that sign it on Android. */
  fingerprints: string[];
  appleTeamId?: string;
}

/** Android and iOS read these two files before they let the installed app open the web version's links. */
export function serveAppLinks(app: FastifyInstance, { id, fingerprints, appleTeamId }: PhoneApp): void {
  if (fingerprints.length)
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: fingerprints },
      },
    ]);
  if (appleTeamId)
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${id}`], components: [{ '/': '/app/*' }] }] },
    }));
}
