import { APP_SCHEME } from '@pesantren/contract';
import { t } from '../locales/translate';
import { showToast } from '../stores/overlays';
import { Button } from './Button';

const OPENS_WITHIN_MS = 2_000;

function openApp(path: string): void {
  // No browser tells whether the app is installed, but a page that keeps the focus has opened nothing.
  const timer = setTimeout(() => showToast(t('appLink.notOpened'), { isSticky: true }), OPENS_WITHIN_MS);
  addEventListener('blur', () => clearTimeout(timer), { once: true });
  location.assign(`${APP_SCHEME}://${path}`);
}

/** Hands the page's link to the installed app, for when a phone has opened it in a browser. */
export function OpenInApp() {
  const path = location.pathname.slice('/app/'.length) + location.search + location.hash;
  return path ? <Button kind="plain" label={t('appLink.open')} onPress={() => openApp(path)} /> : null;
}
