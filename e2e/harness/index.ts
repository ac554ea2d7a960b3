export { launchChromium, openPhone } from './phone';
export { servedDemo, servedSchool } from './school';
