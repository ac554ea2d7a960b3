import { usePreferences } from '../stores/preferences';
import { phoneText } from '../utils/phoneText';

/** The office's first mention in a sentence. A title or a button has no full stop, and stays as it is. */
const OFFICE = /\b(?:kantor(?: pesantren)?|the (?:school )?office)\b(?!’)(?=.*\.$)/i;

/** Every sentence that names the office gives its number, so that no screen has to remember to. */
export const withOfficeNumber = (phrase: string): string => phrase.replace(OFFICE, '$&{{officeNumber}}');

/** What follows the mention: nothing, if the school has given no number. */
export function officeNumberText(): string {
  const { officePhone } = usePreferences.getState();
  return officePhone && ` (${phoneText(officePhone)})`;
}
