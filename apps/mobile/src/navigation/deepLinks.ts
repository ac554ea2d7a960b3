import { APP_SCHEME } from '@pesantren/contract';
import {
  findFocusedRoute,
  getPathFromState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { serverUrl } from '../config/server';
import { routes } from './routes';

const pathsOf = (some: typeof routes) =>
  Object.fromEntries(
    some.flatMap(({ name, path, numbers = [] }) =>
      path === undefined
        ? []
        : [[name, { path, parse: Object.fromEntries(numbers.map((param) => [param, Number])) }]],
    ),
  );

const linkedScreens = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: pathsOf(routes.filter(({ tab }) => tab)) },
    ...pathsOf(routes.filter(({ tab }) => !tab)),
  },
};

// A link that arrives before sign-in waits here, since the navigator is not there to hear it.
let waitingLink: Promise<string | null> | string | null = Linking.getInitialURL();
if (Platform.OS !== 'web') Linking.addEventListener('url', ({ url }) => (waitingLink = url));

export const hasWaitingLink = () => waitingLink !== null;

/** Keeps one user's last screen from opening for the next. */
export function dropWaitingLink(): void {
  waitingLink = null;
}

export const deepLinks: LinkingOptions<ParamListBase> = {
  prefixes: [`${APP_SCHEME}://`, `${serverUrl}/app/`],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    ...linkedScreens,
  } as LinkingOptions<ParamListBase>['config'],
  getInitialURL: () => waitingLink,
  getPathFromState(state, config) {
    const focused = routes.find(({ name }) => name === findFocusedRoute(state)?.name);
    // A screen without a deep link may hold a whole record in its params, which has no place in an address.
    return focused?.path === undefined ? '/app/' : getPathFromState(state, config);
  },
};
