import type { PhoneApp } from '../platform/http/appLinks';

function checked(name: string, value: string, pattern: RegExp, example: string): string {
  if (pattern.test(value)) return value;
  throw new Error(`${name} must be ${example}, but is "${value}".`);
}

/** Android compares fingerprints as keytool prints them, while apksigner prints bare lower-case digits. */
function asKeytoolPrints(fingerprint: string): string {
  checked(
    'ANDROID_CERT_SHA256',
    fingerprint,
    /^([\da-f]{2}:?){32}$/i,
    'SHA-256 fingerprints, separated by commas',
  );
  return fingerprint.toUpperCase().replaceAll(':', '').replace(/..\B/g, '$&:');
}

export function phoneAppSettings(): PhoneApp | undefined {
  const { APP_ID = '', ANDROID_CERT_SHA256 = '', APPLE_TEAM_ID } = process.env;
  if (!ANDROID_CERT_SHA256 && !APPLE_TEAM_ID) return undefined;
  return {
    id: checked('APP_ID', APP_ID, /^[\w-]+(\.[\w-]+)+$/, 'the id that the phone app was built with'),
    fingerprints: ANDROID_CERT_SHA256.split(/[\s,]+/)
      .filter(Boolean)
      .map(asKeytoolPrints),
    appleTeamId:
      APPLE_TEAM_ID && checked('APPLE_TEAM_ID', APPLE_TEAM_ID, /^[A-Z\d]{10}$/, 'ten capitals and digits'),
  };
}
