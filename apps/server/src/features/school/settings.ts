import type { InputOf, SchoolSettings } from '@pesantren/contract';
import { activeTerm, shiftDate } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import { audit } from '../../platform/audit';
import { readSchoolState, type SchoolState, touchSchool } from '../../platform/schoolState';
import type { Transaction } from '../../platform/transaction';
import { curriculumOf, passMarksFrom, withCurriculum } from './curriculum';

async function lockSchoolState(tx: Transaction): Promise<SchoolState> {
  await touchSchool(tx.db);
  tx.emit('everyone', 'flags:changed', {});
  return readSchoolState(tx.db);
}

/** Changes the settings under their lock, and tells every open app. */
export async function updateSettings(
  tx: Transaction,
  changesTo: (school: SchoolSettings) => Partial<SchoolSettings>,
): Promise<SchoolSettings> {
  const { school } = await lockSchoolState(tx);
  const settings = { ...school, ...changesTo(school) };
  await tx.db
    .updateTable('school')
    .set({ settings: JSON.stringify(settings) })
    .execute();
  return settings;
}

type Changes = InputOf<'updateSchool'>;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function withSessions(school: SchoolSettings, typed: NonNullable<Changes['sessions']>, today: string) {
  const sessions = typed.map((session) => ({
    kind: 'class' as const,
    weekdays: EVERY_DAY,
    ...school.sessions.find(({ key }) => key === session.key),
    ...session,
  }));
  const last = shiftDate(today, -1);
  const isKept =
    isDeepStrictEqual(sessions, school.sessions) || school.pastSessions.some((past) => past.last >= last);
  return {
    sessions,
    pastSessions: isKept
      ? school.pastSessions
      : [...school.pastSessions, { last, sessions: school.sessions }],
  };
}

const holdsAny = async ({ db }: Transaction, table: 'grades' | 'attendance') =>
  Boolean(
    await db
      .selectFrom(table)
      .select((eb) => eb.lit(1).as('one'))
      .limit(1)
      .executeTakeFirst(),
  );

export async function changeSettings(tx: Transaction, changes: Changes): Promise<SchoolSettings> {
  const { sessions, subjects, passMark, ...plain } = changes;
  // Until a school has records, it is still setting up, and has no past to keep.
  const [hasGrades, hasMarks] = [await holdsAny(tx, 'grades'), await holdsAny(tx, 'attendance')];
  const { school } = tx;
  const settings = await updateSettings(tx, (stored) => ({
    ...plain,
    ...(sessions && { ...withSessions(stored, sessions, tx.today), ...(!hasMarks && { pastSessions: [] }) }),
    ...(subjects && withCurriculum(curriculumOf(stored, subjects))),
    ...(passMark !== undefined &&
      passMark !== stored.passMark && {
        passMark,
        passMarks: passMarksFrom(
          stored,
          hasGrades ? activeTerm({ ...stored, ...plain }, tx.today) : '',
          passMark,
        ),
      }),
  }));
  const fields = (Object.keys(changes) as (keyof SchoolSettings)[]).filter(
    (name) => !isDeepStrictEqual(school[name], settings[name]),
  );
  await audit(tx, { action: 'school.changed', detail: { fields } });
  return settings;
}

export async function changeFlag(tx: Transaction, { key, enabled, roles }: InputOf<'setFlag'>) {
  const { flags } = await lockSchoolState(tx);
  const flag = { enabled, roles: roles ?? flags[key]?.roles ?? [] };
  await tx.db
    .updateTable('school')
    .set({ flags: JSON.stringify({ ...flags, [key]: flag }) })
    .execute();
  await audit(tx, { action: 'flag.set', recordId: key, detail: flag });
  return { key, ...flag };
}
