import { plainWords } from '../../students/import/headings';
import { namesAgree } from '../../students/import/names';

const TITLES =
  /^((ust|ustd|ustz|ustad?z?(ah)?|k\.?h|h|hj|kia?i|kyai|nyai|gus|ning|drs?|dra|ir|prof|bapak|pak|ibu|bu)(\.\s*|\s+))+/i;
const DEGREES = /,.*|(\s(lc\.?|[smb]\.\s?(pd|ag|sy|sos|kom|si|hum|kep|th|[aeht])(\.?i)?\.?))+$/i;

/** `Ust. H. Hasan Basri, Lc.` signs in as Hasan Basri. */
const withoutTitles = (name: string) => name.replace(DEGREES, '').replace(TITLES, '') || name;

export const staffNameKey = (name: string): string => plainWords(withoutTitles(name));

export const isSamePerson = (one: string, other: string): boolean =>
  namesAgree(withoutTitles(one), withoutTitles(other));
