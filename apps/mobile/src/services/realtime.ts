import { type ServerEvents, type Topic } from '@pesantren/contract';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { serverUrl } from '../config/server';
import { useConnection } from '../stores/connection';
import { api } from './api';
import { credentials } from './credentials';
import { type Change, invalidate, queryClient, refetchActive } from './queryCache';
import { onServerEvent, socket } from './socket';

const POLL_MS = 15_000;

// By default NetInfo would probe a Google address.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

let heard: Change[] = [];
let isRefetching = false;

/** One round at a time: during a publishing run, refetching at each event would cancel every answer on its way. */
async function refetchHeard(): Promise<void> {
  isRefetching = true;
  while (heard.length) {
    const changes = heard;
    heard = [];
    await invalidate(changes);
  }
  isRefetching = false;
}

function hear(topic: Topic, studentId?: string): void {
  // Usually the echo of this phone's own write, which refetches the same once it is answered.
  const isCovered = queryClient.isMutating({
    predicate({ state }) {
      const own = state.variables as Change;
      return own.topics.includes(topic) && (own.studentId ?? studentId) === studentId;
    },
  });
  if (isCovered) return;
  heard.push({ topics: [topic], studentId });
  if (!isRefetching) void refetchHeard();
}

onServerEvent('student:changed', ({ topic, studentId }) => hear(topic, studentId));
onServerEvent('data:changed', ({ topic }) => hear(topic));

const topicOfEvent = {
  'me:changed': 'me',
  'flags:changed': 'school',
  'notice:new': 'notices',
  'payment:update': 'payments',
  'permit:late': 'permits',
  'announcement:new': 'news',
} as const satisfies Partial<Record<keyof ServerEvents, Topic>>;
for (const event of Object.keys(topicOfEvent) as (keyof typeof topicOfEvent)[])
  onServerEvent(event, () => hear(topicOfEvent[event]));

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
