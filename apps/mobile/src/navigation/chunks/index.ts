import { lazyScreens } from '../lazyScreens';

// The web version loads each of these files when one of its screens is first opened.
export const admissionScreen = lazyScreens(() => import('./admission'));
export const donationsScreen = lazyScreens(() => import('./donations'));
export const identityScreen = lazyScreens(() => import('./identity'));
export const islamicScreen = lazyScreens(() => import('./islamic'));
export const linkingScreen = lazyScreens(() => import('./linking'));
export const moneyScreen = lazyScreens(() => import('./money'));
export const newsScreen = lazyScreens(() => import('./news'));
export const reportCardsScreen = lazyScreens(() => import('./reportCards'));
export const schoolScreen = lazyScreens(() => import('./school'));
export const settingsScreen = lazyScreens(() => import('./settings'));
export const staffScreen = lazyScreens(() => import('./staff'));
export const studentsScreen = lazyScreens(() => import('./students'));
export const todayScreen = lazyScreens(() => import('./today'));
export const usersScreen = lazyScreens(() => import('./users'));
