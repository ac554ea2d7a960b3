import { DAY_MS, limits } from '@pesantren/contract';
import { getRandomBytes } from 'expo-crypto';
import { v7 } from 'uuid';
import { t } from '../locales/translate';
import { useConnection } from '../stores/connection';
import { countRefused, isUnsent, type OutboxEntry, type Submission, useOutbox } from '../stores/outbox';
import { showToast } from '../stores/overlays';
import { backgroundApi } from './api';
import { CallError } from './callError';
import { serverNow } from './clock';
import { postRecitation } from './queuedRecitations';

const RETRY_MS = 30_000;
const KEEP_SENT_MS = 2 * DAY_MS;
// With good signal an entry is gone by then, and the bar never pushes the screen down.
const COUNT_DELAY_MS = 700;

const entries = () => useOutbox.getState().entries;

let lastIdMs = 0;

/** Ids sort in the order of entry, even if the clock is put back, since they order the recitations of one day. */
export function newEntryId(): string {
  lastIdMs = Math.max(lastIdMs + 1, Date.parse(serverNow()));
  return v7({ msecs: lastIdMs, random: getRandomBytes(16) });
}

/** Resolves to whether the phone stored them. If not, they can still be sent from memory. */
async function store(all: OutboxEntry[]): Promise<boolean> {
  const kept = all.filter(({ sentAtMs = Infinity }) => sentAtMs > Date.now() - KEEP_SENT_MS);
  const [{ status }] = await Promise.allSettled([useOutbox.setState({ entries: kept })]);
  const isStored = status === 'fulfilled';
  if (isStored || !entries().some(isUnsent)) useConnection.setState({ hasUnstored: false });
  return isStored;
}

async function replace(id: string, successors: OutboxEntry[]): Promise<void> {
  // Its user may have signed out while it was on its way.
  if (entries().some((entry) => entry.id === id))
    await store(entries().flatMap((entry) => (entry.id === id ? successors : entry)));
}

async function postPassings({ passings }: OutboxEntry & { kind: 'gate' }): Promise<void> {
  let count = 0;
  for (let start = 0; start < passings.length; start += limits.batchRows) {
    const batch = passings
      .slice(start, start + limits.batchRows)
      .map(({ studentName, ...passing }) => passing);
    count += (await backgroundApi.recordPassings({ passings: batch })).leftWithoutPermit;
  }
  if (count) showToast(t('gate.leftWithoutPermit', { count }), { isFailure: true });
}

/** All are safe to repeat: a mark carries the time of its tap, and the others their ids. */
function post(entry: OutboxEntry): Promise<unknown> {
  switch (entry.kind) {
    case 'roll':
      return backgroundApi.markAttendance({ marks: entry.marks.map(({ studentName, ...mark }) => mark) });
    case 'recitation':
      return postRecitation(entry);
    case 'gate':
      return postPassings(entry);
    case 'gateEntry':
      return backgroundApi.addGateEntry({ ...entry.entry, id: entry.id });
  }
}

/** An expired sign-in, an outdated app or a busy server says nothing about the entry. */
const isRefusal = (error: unknown): error is CallError =>
  error instanceof CallError &&
  error.status >= 400 &&
  error.status < 500 &&
  ![401, 408, 426, 429].includes(error.status);

/** One student, who has changed class since the roll was taken for example, must not hold back the others. */
function afterRefusal(entry: OutboxEntry, { code, status, details }: CallError): OutboxEntry[] {
  const refusal = { code, status, details };
  function split<Line extends { studentId: string }>(lines: Line[], entryOf: (some: Line[]) => OutboxEntry) {
    const refused = lines.filter(({ studentId }) => studentId === details.studentId);
    const others = lines.filter(({ studentId }) => studentId !== details.studentId);
    return refused.length && others.length
      ? [
          { ...entryOf(refused), refusal },
          { ...entryOf(others), id: newEntryId() },
        ]
      : [{ ...entry, refusal }];
  }
  if (entry.kind === 'roll') return split(entry.marks, (marks) => ({ ...entry, marks }));
  if (entry.kind === 'gate') return split(entry.passings, (passings) => ({ ...entry, passings }));
  return [{ ...entry, refusal }];
}

/** What keeps every entry from being sent, as the words for one that was stored meanwhile. */
function obstacle() {
  const { isOnline, isOutdated } = useConnection.getState();
  if (isOutdated) return 'staff.outbox.savedUntilUpdate';
  return isOnline ? undefined : 'staff.outbox.savedOnPhone';
}

const isWaiting = (entry: OutboxEntry) => isUnsent(entry) && !entry.refusal;

async function sendInOrder(): Promise<void> {
  // There may be room on the phone by now.
  if (useConnection.getState().hasUnstored) await store(entries());
  const tried = new Set<string>();
  const next = () => entries().find((entry) => isWaiting(entry) && !tried.has(entry.id));
  for (let entry = next(); entry; entry = next()) {
    tried.add(entry.id);
    try {
      await post(entry);
      await replace(entry.id, [{ ...entry, sentAtMs: Date.now() }]);
    } catch (error) {
      if (isRefusal(error)) {
        await replace(entry.id, afterRefusal(entry, error));
        showToast(t('staff.outbox.refused', { count: countRefused(entries()) }), { isFailure: true });
      } else if (obstacle()) return;
    }
  }
}

let round: Promise<void> | undefined;
let isRoundDue = false;

/** One round runs at a time. A call during it earns another, since the signal may have returned meanwhile. */
function sendWaiting(): Promise<void> {
  isRoundDue = true;
  return (round ??= (async () => {
    while (isRoundDue) {
      isRoundDue = false;
      await sendInOrder();
    }
    round = undefined;
  })());
}

/** Tries the refused entries too: the office may have put right what stood in their way. */
export async function sendEverything(): Promise<void> {
  await store(entries().map(({ refusal, ...entry }) => entry));
  await sendWaiting();
  if (!entries().some(isWaiting)) return;
  const { isOutdated } = useConnection.getState();
  showToast(t(isOutdated ? 'error.app_outdated' : 'staff.outbox.stillWaiting'), { isFailure: true });
}

/** Takes the entry, and tells the user where it is: on the phone, on the server, or in memory only. */
export async function enqueue(submission: Submission): Promise<void> {
  const id = newEntryId();
  if (await store([...entries(), { ...submission, id }])) {
    showToast(t(obstacle() ?? 'common.saved'));
    return void sendWaiting();
  }
  // Only the server can make it safe now.
  useConnection.setState({ hasUnstored: entries().some(isUnsent) });
  const sending = sendWaiting();
  if (!obstacle()) await sending;
  const entry = entries().find((each) => each.id === id);
  if (!entry || entry.refusal) return;
  if (isUnsent(entry) && useConnection.getState().hasUnstored)
    showToast(t('staff.outbox.notStored'), { isFailure: true });
  else showToast(t(obstacle() ?? 'common.saved'));
}

export async function discardEntry(id: string): Promise<void> {
  const { hasUnstored } = useConnection.getState();
  if (!(await store(entries().filter((entry) => entry.id !== id))) && !hasUnstored)
    showToast(t('staff.outbox.discardNotStored'), { isFailure: true });
}

/** Sends what waits whenever the server can be reached, and keeps its count. Returns the function that stops. */
export function startSendQueue(): () => void {
  let delay: ReturnType<typeof setTimeout> | undefined;
  const unsentCount = () => entries().filter(isUnsent).length;
  const publishCount = () =>
    useConnection.setState({ unsent: { count: unsentCount(), send: sendEverything } });

  const stopCounting = useOutbox.subscribe(() => {
    const { isOnline, unsent } = useConnection.getState();
    clearTimeout(delay);
    if (isOnline && !unsent?.count) delay = setTimeout(publishCount, COUNT_DELAY_MS);
    else publishCount();
  });
  const stopWatching = useConnection.subscribe((now, before) => {
    if ((now.isOnline && !before.isOnline) || (before.isOutdated && !now.isOutdated)) void sendWaiting();
  });
  const retries = setInterval(sendWaiting, RETRY_MS);
  publishCount();
  void sendWaiting();

  return () => {
    stopCounting();
    stopWatching();
    clearTimeout(delay);
    clearInterval(retries);
    useConnection.setState({ unsent: undefined, hasUnstored: false });
  };
}
