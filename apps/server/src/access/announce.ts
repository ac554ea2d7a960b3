import {
  type Endpoint,
  endpoints,
  privateTopics,
  publicTopics,
  refusalOf,
  type SchoolTopic,
  type StudentTopic,
  studentTopics,
  type Topic,
} from '@pesantren/contract';
import type { Transaction } from '../platform/transaction';
import { readersOf, staffWithRoles } from './readers';

/** Past this, a user is told of the topic once instead of each student. */
const STUDENTS_NAMED = 20;

type Announcer = Pick<Transaction, 'db' | 'flags' | 'emit'>;

const declarations = Object.values<Endpoint>(endpoints);

/** The staff who have a list that reads the topic. */
async function desksOf({ db, flags }: Announcer, topic: Topic): Promise<string[]> {
  const grants = declarations.flatMap(({ access, feature, reads }) =>
    reads?.includes(topic) && typeof access === 'object' && 'roles' in access ? { ...access, feature } : [],
  );
  return (await staffWithRoles(db))
    .filter(({ roles }) => {
      // A teacher's lists hold only her own students, of whom she hears through her permission.
      const counted = topic in studentTopics ? roles.filter((role) => role !== 'teacher') : roles;
      return grants.some((grant) => !refusalOf(grant, counted, flags));
    })
    .map(({ id }) => id);
}

const isAmong = <T extends Topic>(topics: readonly T[], topic: Topic): topic is T =>
  topics.some((other) => other === topic);

export const isSchoolTopic = (topic: Topic): topic is SchoolTopic =>
  isAmong(publicTopics, topic) || isAmong(privateTopics, topic);

/** An endpoint's declared changes are announced by themselves. This is for jobs, and for the users whom one concerns. */
export async function announce(
  announcer: Announcer,
  topic: SchoolTopic,
  userIds: readonly string[] = [],
): Promise<void> {
  const audience = isAmong(publicTopics, topic)
    ? 'everyone'
    : [...userIds, ...(await desksOf(announcer, topic))];
  announcer.emit(audience, 'data:changed', { topic });
}

export async function announceStudents(
  tx: Transaction,
  topic: StudentTopic,
  studentIds: readonly string[],
): Promise<void> {
  if (!studentIds.length) return;
  const readers = await readersOf(tx, studentIds, studentTopics[topic]);
  const studentsByUser = new Map<string, string[]>();
  for (const studentId of new Set(studentIds))
    for (const userId of readers(studentId)) {
      const theirs = studentsByUser.get(userId) ?? [];
      studentsByUser.set(userId, theirs);
      theirs.push(studentId);
    }
  const toldOfTopic = new Set((await desksOf(tx, topic)).filter((userId) => !studentsByUser.has(userId)));
  for (const [userId, theirs] of studentsByUser) if (theirs.length > STUDENTS_NAMED) toldOfTopic.add(userId);
  const namedTo = (studentId: string) => readers(studentId).filter((userId) => !toldOfTopic.has(userId));
  for (const studentId of new Set(studentIds))
    tx.emit(namedTo(studentId), 'student:changed', { studentId, topic });
  tx.emit([...toldOfTopic], 'data:changed', { topic });
}
