export { keptOnPhone, linkByTyping, recordEverything, servedFamily, signUp } from './family';
export { launchChromium, openPhone } from './phone';
export { servedDemo, servedSchool } from './school';
