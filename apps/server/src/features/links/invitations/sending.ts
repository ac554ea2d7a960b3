import {
  DAY_MS,
  type InputOf,
  type InvitationCost,
  later,
  normaliseLinkCode,
  REMINDER_AFTER_DAYS,
} from '@pesantren/contract';
import { audit } from '../../../platform/audit';
import { lock } from '../../../platform/db/lock';
import { found, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { RequestContext, Services } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { queueTexts, type TextCheck } from '../../messages/queue';
import { codesToSend } from '../codes';
import { type Family, markOf, mayBeTexted, readFamilies } from './families';
import { invitationText, partsOf } from './wording';

type Request = InputOf<'sendInvitations'>;
type Sender = Pick<Services, 'secrets' | 'webAddress'>;

interface Invitation {
  phone: string;
  children: Family[];
}

export const inClass = (families: readonly Family[], name?: string): Family[] =>
  families.filter((family) => name === undefined || family.class === name);

const invitable = ({ guardians, contacts }: Family) => (guardians ? [] : contacts.filter(mayBeTexted));

/** One for each number that is due. It holds all of that number's children without a guardian, whatever their class. */
export function dueInvitations(
  { now }: RequestContext,
  families: readonly Family[],
  request: Request,
): Invitation[] {
  const remindUpTo = later(now, -REMINDER_AFTER_DAYS * DAY_MS);
  const isDue = ({ state, at }: Family['contacts'][number]) =>
    state === 'sent' ? request.remind && at !== null && at <= remindUpTo : state !== 'waiting';
  const due = inClass(families, request.class).flatMap(invitable).filter(isDue);
  const byPhone = new Map(due.map(({ phone }) => [phone, new Set<Family>()]));
  for (const family of families) for (const { phone } of invitable(family)) byPhone.get(phone)?.add(family);
  return [...byPhone].map(([phone, children]) => ({ phone, children: [...children] }));
}

export const costOf = (texts: readonly string[]): InvitationCost => ({
  messages: texts.length,
  parts: texts.reduce((sum, text) => sum + partsOf(text), 0),
});

/** The students' codes must be valid. */
function draftOf({ school }: RequestContext, { webAddress }: Sender, { phone, children }: Invitation) {
  const slips = children.map((child) => ({ ...child, code: found(child.code) }));
  return {
    kind: 'invitation' as const,
    key: [newId(), ...slips.map(markOf)].join(' '),
    phone,
    text: invitationText(school.name, slips, webAddress),
    studentIds: children.map(({ id }) => id),
  };
}

export async function sendInvitations(
  tx: Transaction,
  sender: Sender,
  request: Request,
): Promise<InvitationCost> {
  // A second clerk waits here, and then finds the first one's texts.
  await lock(tx, 'invitations');
  const families = await readFamilies(tx);
  if (!inClass(families, request.class).length) throw new Refusal('no_students');
  const invitations = dueInvitations(tx, families, request);
  const invited = new Map(invitations.flatMap(({ children }) => children.map((child) => [child.id, child])));
  for (const { id, code } of await codesToSend(tx, [...invited.keys()]))
    found(invited.get(id)).code = normaliseLinkCode(code);

  const drafts = invitations.map((invitation) => draftOf(tx, sender, invitation));
  await queueTexts(tx, sender.secrets, drafts);
  if (drafts.length) await audit(tx, { action: 'link.invited', detail: { count: drafts.length } });
  return costOf(drafts.map(({ text }) => text));
}

/**
 * Whether a text whose turn has come is still right, and the latest, for each of its students. If only for some, they
 * get a new one. A code or number that has changed is for the office to send.
 */
export const checkInvitation: TextCheck = async (tx, { key, phone, studentIds }, sender) => {
  // A student who was removed is gone from `studentIds`, but still in the text.
  const [, ...marks] = key.split(' ');
  const children = (await readFamilies(tx, studentIds)).filter((family) =>
    invitable(family).some((contact) => contact.key === key),
  );
  if (children.length === marks.length) return true;
  if (children.length) await queueTexts(tx, sender.secrets, [draftOf(tx, sender, { phone, children })]);
  return false;
};
