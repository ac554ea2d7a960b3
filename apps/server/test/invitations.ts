import { readFamilyLink } from '@pesantren/contract';
import { checkInvitation } from '../src/features/links/invitations/sending';
import { openText } from '../src/features/messages/queue';

/** The students that a message's link holds, as the app reads them. */
export const slipsIn = (text) =>
  readFamilyLink(Object.fromEntries(new URL(text.match(/https?:\S+/)[0]).searchParams));

/** Gives each waiting invitation its turn, and returns those that went out. */
export async function deliverInvitations({ db, services, write, clock }) {
  const sent = [];
  const waiting = db.selectFrom('textMessages').selectAll().where('status', '=', 'waiting').orderBy('id');
  for (let message; (message = await waiting.executeTakeFirst());) {
    const about = db.selectFrom('textMessageStudents').selectAll().where('messageId', '=', message.id);
    const studentIds = (await about.execute()).map(({ studentId }) => studentId);
    const isDue = await write((tx) => checkInvitation(tx, { ...message, studentIds }, services));
    if (isDue) sent.push({ phone: message.phone, message: openText(services.secrets, message.sealedText) });
    await db
      .updateTable('textMessages')
      .set({ status: isDue ? 'sent' : 'cancelled', settledAt: clock.now() })
      .where('id', '=', message.id)
      .execute();
  }
  return sent;
}
