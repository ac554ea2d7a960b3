import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { X509Certificate } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { rootCertificates } from 'node:tls';

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:networkSecurityConfig="@xml/network_security_config" />
</manifest>
`;

const TRUST = `<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="@raw/lets_encrypt_roots" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

function letsEncryptRoots(): string {
  const roots = rootCertificates.filter((pem) => new X509Certificate(pem).subject.includes('CN=ISRG Root'));
  if (!roots.length) throw new Error("This Node lacks Let's Encrypt's root certificates.");
  return `${roots.join('\n')}\n`;
}

/**
 * Android before 7.1.1 lacks the root of the certificates that Caddy gets. Only releases carry it, since
 * such a file would also stop a debug build from reaching Metro over plain HTTP.
 */
const withLetsEncryptRoot: ConfigPlugin = (app) =>
  withDangerousMod(app, [
    'android',
    async (mod) => {
      const files = {
        'AndroidManifest.xml': MANIFEST,
        'res/xml/network_security_config.xml': TRUST,
        'res/raw/lets_encrypt_roots.pem': letsEncryptRoots(),
      };
      for (const [name, contents] of Object.entries(files)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src/release', name);
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, contents);
      }
      return mod;
    },
  ]);

export default withLetsEncryptRoot;
