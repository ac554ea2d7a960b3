import {
  enrolledStatuses,
  later,
  type NoticeKind,
  type StudentPermission,
  textSettingsOf,
  type UrgentTopic,
} from '@pesantren/contract';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { readersOf } from '../../../access/readers';
import { groupBy } from '../../../platform/groupBy';
import { readContext, type RequestContext, type Services } from '../../../platform/services';
import { transact } from '../../../platform/transaction';
import { queueTexts, type TextCheck, type TextDraft } from '../../messages/queue';
import { freshSince, stillStands, UNREAD_MS } from './standing';
import { urgentText } from './wording';

/** In the order of the index on unread urgent notices, which another kind would need to join. */
const topicOfKind = {
  permit_overdue: 'overdue',
  clinic_referred: 'referred',
  clinic_sent_home: 'home',
  absence_standing: 'absence',
} as const satisfies Partial<Record<NoticeKind, UrgentTopic>>;
type UrgentKind = keyof typeof topicOfKind;
const urgentKinds = Object.keys(topicOfKind).map((kind) => sql.lit(kind as UrgentKind));

const selectUnread = ({ db, now }: RequestContext) =>
  db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.userId')
    .innerJoin('students', 'students.id', 'notices.studentId')
    .select(['notices.id', 'kind', 'permission', 'recordId', 'notices.createdAt'])
    .select(['userId', 'users.phone', 'language', 'students.id as studentId', 'students.name'])
    .where('readAt', 'is', null)
    .where('kind', 'in', urgentKinds)
    .where('notices.createdAt', '>=', freshSince(now))
    .where('notices.createdAt', '<=', later(now, -UNREAD_MS))
    .where('students.status', 'in', enrolledStatuses)
    .where('users.phone', 'is not', null)
    .where('urgentTexts', '=', 1)
    .$narrowType<{ kind: UrgentKind; permission: StudentPermission; phone: string }>();

type Unread = Awaited<ReturnType<ReturnType<typeof selectUnread>['execute']>>[number];

const keyOf = ({ id, userId }: Pick<Unread, 'id' | 'userId'>) => `${id} ${userId}`;

/** Of one notice's unread copies, those whose guardians should get a text now. */
async function dueAmong(context: RequestContext, copies: Unread[]): Promise<Unread[]> {
  const [notice] = copies;
  if (!notice || !(await stillStands[topicOfKind[notice.kind]](context, notice))) return [];
  const guardiansOf = await readersOf(context, [notice.studentId], notice.permission, ['guardian']);
  return copies.filter(({ userId }) => guardiansOf(notice.studentId).includes(userId));
}

export const isUrgentTextDue: TextCheck = async (tx, { key, userId, phone }) => {
  if (!textSettingsOf(tx.school).urgentTexts) return false;
  const hers = await selectUnread(tx).where('userId', '=', userId).where('users.phone', '=', phone).execute();
  return (
    (
      await dueAmong(
        tx,
        hers.filter((notice) => keyOf(notice) === key),
      )
    ).length > 0
  );
};

/** A cancelled text doesn't count: its notice can come true again, as when a return was tapped by mistake. */
async function handledKeys({ db, now }: RequestContext): Promise<Set<string>> {
  const handled = await db
    .selectFrom('textMessages')
    .select('key')
    .where((eb) => eb('settledAt', 'is', null).or('settledAt', '>=', freshSince(now)))
    .where('kind', '=', 'urgent')
    .where('status', '<>', 'cancelled')
    .execute();
  return new Set(handled.map(({ key }) => key));
}

/** Queues a text for each guardian who has left an urgent notice unread. */
export async function queueUrgentTexts(services: Services): Promise<void> {
  const context = await readContext(services);
  const unread = textSettingsOf(context.school).urgentTexts ? await selectUnread(context).execute() : [];
  if (!unread.length) return;
  const handled = await handledKeys(context);
  const open = unread.filter((notice) => !handled.has(keyOf(notice)));

  const drafts: TextDraft[] = [];
  for (const copies of groupBy(open, ({ id }) => id).values()) {
    for (const notice of await dueAmong(context, copies)) {
      const { kind, phone, userId, studentId, language, name } = notice;
      const topic = topicOfKind[kind];
      const text = urgentText(context.school, language, name, topic);
      drafts.push({
        kind: 'urgent',
        key: keyOf(notice),
        topic,
        phone,
        userId,
        text,
        studentIds: [studentId],
      });
    }
    // After a holiday there are hundreds, and on SQLite requests would get no turn.
    await setImmediate();
  }
  if (drafts.length) await transact(services, null, (tx) => queueTexts(tx, services.secrets, drafts));
}
