import { t } from '../locales/translate';
import { useConnection } from '../stores/connection';
import { askToConfirm } from '../stores/overlays';
import { CallError } from './callError';

/** Leaves a poor link to the first screen's answers. */
const HEAD_START_MS = 3000;

// Browsers offer none on plain HTTP, other than on localhost.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

const announceRelease = () => useConnection.setState({ hasNewRelease: true });

/** Resolves once a worker has all of its files, or has given up. */
const installed = (worker: ServiceWorker | null) =>
  new Promise<unknown>((resolve) =>
    worker ? worker.addEventListener('statechange', resolve, { once: true }) : resolve(null),
  );

/** Also takes up a first download that a lost signal cut short. */
async function lookForRelease(container: ServiceWorkerContainer): Promise<void> {
  // The scope takes in `/`, since that is the address that a school hands out.
  const registration = await container.register('/app/service-worker.js', { scope: '/' });
  if (!registration.installing) await registration.update();
  await installed(registration.installing);
  if (registration.waiting && registration.active) announceRelease();
}

/** A reload alone would start the stored release again. */
async function activateNewest(container: ServiceWorkerContainer): Promise<void> {
  const registration = await container.getRegistration();
  if (!registration?.active) return;
  if (!registration.waiting)
    await registration.update().catch(() => Promise.reject(new CallError('unreachable')));
  const { installing } = registration;
  await installed(installing);
  if (installing?.state === 'redundant') throw new CallError('unreachable');
  const newest = installing ?? registration.waiting;
  if (!newest) return;
  await new Promise((resolve) => {
    newest.addEventListener('statechange', () => newest.state !== 'activating' && resolve(null));
    newest.postMessage({ type: 'SKIP_WAITING' });
  });
}

/** Restarts the page on the server's release. If that can't be fetched, it rejects and the page stays. */
export async function takeNewRelease(): Promise<void> {
  const isConfirmed =
    !useConnection.getState().hasUnstored ||
    (await askToConfirm({
      title: t('common.newVersion'),
      text: t('common.reloadLosesUnsent'),
      confirmLabel: t('common.reload'),
      isDestructive: true,
    }));
  if (!isConfirmed) return;
  if (workers) await activateNewest(workers);
  window.location.reload();
}

/** Once the app has started, has the browser store this release, and says when it has the next one. */
export async function keepReleaseOffline(started: Promise<unknown>): Promise<void> {
  if (!workers || __DEV__) return;
  let { controller } = workers;
  workers.addEventListener('controllerchange', () => {
    // Another tab took the new release, and the old one's files are gone.
    if (controller) announceRelease();
    controller = workers.controller;
  });
  // Nothing has been typed yet, so a release that is already here needs no question.
  if (controller && (await workers.getRegistration())?.waiting) return takeNewRelease();

  await started;
  const look = () => void (document.hidden || lookForRelease(workers).catch(() => {}));
  setTimeout(look, HEAD_START_MS);
  // An installed app may stay open for weeks.
  document.addEventListener('visibilitychange', look);
  window.addEventListener('online', look);
}
