export { keptOnPhone, linkByTyping, recordEverything, servedFamily, signUp } from './family';
export { download, pickFile } from './files';
export { launchChromium, openPhone } from './phone';
export { servedDemo, servedSchool } from './school';
