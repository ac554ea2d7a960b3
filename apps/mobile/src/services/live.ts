import { type EndpointName, endpoints, moneyEndpoints } from '@pesantren/contract';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { serverUrl } from '../config/server';
import { useConnection } from '../stores/connection';
import { queryClient, refreshAnswers } from './answers';
import { onServerEvent, socket } from './socket';

const POLL_MS = 15_000;

// By default NetInfo would probe a Google address.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

const isDeskList = (name: EndpointName) => typeof endpoints[name].access === 'object';

onServerEvent('student:changed', ({ studentId }) =>
  refreshAnswers((name, input) => (input.studentId ? input.studentId === studentId : isDeskList(name))),
);
onServerEvent('permits:changed', () => refreshAnswers(isDeskList));
onServerEvent('money:changed', () => refreshAnswers((name) => name in moneyEndpoints));
for (const event of ['me:changed', 'flags:changed', 'payment:update', 'permit:late'] as const)
  onServerEvent(event, () => refreshAnswers());
for (const event of ['notice:new', 'announcement:new', 'announcement:changed'] as const)
  onServerEvent(event, () => refreshAnswers((_name, input) => !input.studentId));

/** Unlike `refreshAnswers`, this lets a slow request finish. */
const catchUp = () => queryClient.invalidateQueries(undefined, { cancelRefetch: false });

socket.on('connect', catchUp);

/** Keeps the screens current: by socket, and by polling while that is down. Returns the function that stops. */
export function stayCurrent(): () => void {
  let isRunning = true;

  async function poll() {
    // One request can fail while the socket stays up.
    if (socket.connected && useConnection.getState().isOnline) return;
    await catchUp();
    // The socket retries a lost connection by itself, but not a refused token, which polling has now renewed.
    if (isRunning && !socket.active) socket.connect();
  }

  const timer = setInterval(poll, POLL_MS);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) useConnection.setState({ isOnline: false });
    else if (!useConnection.getState().isOnline) void catchUp();
  });
  socket.on('disconnect', poll).connect();

  return () => {
    isRunning = false;
    clearInterval(timer);
    foreground.remove();
    stopNetInfo();
    socket.off('disconnect', poll).disconnect();
  };
}
