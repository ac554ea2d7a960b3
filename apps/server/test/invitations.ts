import { readFamilyLink } from '@pesantren/contract';
import { sendDueTexts } from './gateway';

/** The students that a message's link holds, as the app reads them. */
export const slipsIn = (text) =>
  readFamilyLink(Object.fromEntries(new URL(text.match(/https?:\S+/)[0]).searchParams));

/** Gives each waiting invitation its turn, and returns those that went out, by number. */
export async function deliverInvitations(school) {
  const sent = [];
  await sendDueTexts(school, async (text) => void sent.push(text), ['invitation']);
  return sent.sort((a, b) => a.phone.localeCompare(b.phone));
}
