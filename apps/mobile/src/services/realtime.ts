import { type EndpointName, endpoints, moneyEndpoints } from '@pesantren/contract';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { serverUrl } from '../config/server';
import { useConnection } from '../stores/connection';
import { api } from './api';
import { credentials } from './credentials';
import { invalidateQueries, refetchActive } from './queryCache';
import { onServerEvent, socket } from './socket';

const POLL_MS = 15_000;
const DESK_REFRESH_MS = 2_000;

// By default NetInfo would probe a Google address.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

// These are scrolled far, and a refresh reads every page again: too much for each grade that someone enters.
const browsedLists: EndpointName[] = ['searchDirectory', 'listUsers', 'listAudit'];

const isDeskList = (name: EndpointName) =>
  typeof endpoints[name].access === 'object' && !browsedLists.includes(name);

let desksRefreshAt = 0;

/** An admin hears of every card in a publishing run. Refreshing for each would cancel every answer on its way. */
function refreshDesksSoon(): void {
  const now = performance.now();
  if (desksRefreshAt > now) return;
  desksRefreshAt = Math.max(now, desksRefreshAt + DESK_REFRESH_MS);
  setTimeout(
    () => invalidateQueries((name, input) => !input.studentId && isDeskList(name)),
    desksRefreshAt - now,
  );
}

onServerEvent('student:changed', ({ studentId }) => {
  invalidateQueries((_name, input) => input.studentId === studentId);
  refreshDesksSoon();
});
onServerEvent('permits:changed', () => invalidateQueries(isDeskList));
onServerEvent('money:changed', () => invalidateQueries((name) => name in moneyEndpoints));
for (const event of ['me:changed', 'flags:changed', 'payment:update', 'permit:late'] as const)
  onServerEvent(event, () => invalidateQueries());
for (const event of ['notice:new', 'announcement:new', 'announcement:changed'] as const)
  onServerEvent(event, () => invalidateQueries((_name, input) => !input.studentId));

/** Unlike `refreshAnswers`, this lets a slow request finish. */
const catchUp = () => refetchActive();

socket.on('connect', catchUp);
// A call renews an expired token, or finds that the sign-in has ended.
socket.on('connect_error', ({ message }) => {
  if (message === 'unauthenticated') api.getMe().catch(() => {});
});

/** Keeps the screens current: by socket, and by polling while that is down. Returns the function that stops. */
export function startRealtime(): () => void {
  let isRunning = true;

  async function poll() {
    // One request can fail while the socket stays up.
    if (socket.connected && useConnection.getState().isOnline) return;
    await catchUp();
    // The socket retries a lost connection by itself, but not one that the server refused or ended.
    if (isRunning && !socket.active) socket.connect();
  }

  const timer = setInterval(poll, POLL_MS);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) useConnection.setState({ isOnline: false });
    else if (!useConnection.getState().isOnline) void catchUp();
  });
  const stopWatchingTokens = credentials.subscribe(({ current }, before) => {
    if (current && current !== before.current && !socket.active) socket.connect();
  });
  const stopWatchingSignal = useConnection.subscribe(({ isOnline }, before) => {
    // The socket may be deep in its backoff.
    if (isOnline && !before.isOnline && !socket.connected) socket.disconnect().connect();
  });
  socket.on('disconnect', poll).connect();

  return () => {
    isRunning = false;
    clearInterval(timer);
    foreground.remove();
    stopNetInfo();
    stopWatchingTokens();
    stopWatchingSignal();
    socket.off('disconnect', poll).disconnect();
  };
}
