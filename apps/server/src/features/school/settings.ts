import type { InputOf, SchoolSettings, Subject } from '@pesantren/contract';
import { activeTerm, EVERY_DAY, passMarkOf, passMarksIn, shiftDate } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import { audit } from '../../platform/audit';
import { invalidField, Refusal } from '../../platform/errors';
import { readSchoolState, type SchoolState, touchSchool } from '../../platform/schoolState';
import type { Transaction } from '../../platform/transaction';
import { curriculumOf, subjectById, withinLimits } from './curriculum';
import { type PassMarkChange, passMarksAfter, passMarksWith } from './passMarks';

async function lockSchoolState(tx: Transaction): Promise<SchoolState> {
  await touchSchool(tx.db);
  tx.emit('everyone', 'flags:changed', {});
  return readSchoolState(tx.db);
}

/** The settings as they are now. Other changes wait until the commit, and every open app is told. */
export const lockSettings = async (tx: Transaction): Promise<SchoolSettings> =>
  (await lockSchoolState(tx)).school;

/** Replaces what `lockSettings` returned. `passMark` only mirrors the current term's. */
export async function storeSettings(tx: Transaction, school: SchoolSettings): Promise<SchoolSettings> {
  const settings = { ...school, passMark: passMarkOf(school, activeTerm(school, tx.today)) };
  await tx.db
    .updateTable('school')
    .set({ settings: JSON.stringify(settings) })
    .execute();
  return settings;
}

/** Both, for a change that needs nothing in between. */
export async function updateSettings(
  tx: Transaction,
  changesTo: (school: SchoolSettings) => Partial<SchoolSettings>,
): Promise<SchoolSettings> {
  const school = await lockSettings(tx);
  return storeSettings(tx, { ...school, ...changesTo(school) });
}

type Changes = InputOf<'updateSchool'>;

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

const holdsAny = async ({ db }: Transaction, table: 'grades' | 'assessments' | 'attendance' | 'reports') =>
  Boolean(
    await db
      .selectFrom(table)
      .select((eb) => eb.lit(1).as('one'))
      .limit(1)
      .executeTakeFirst(),
  );

/** Until a school has grades or cards it is still setting up, and its pass marks hold for earlier terms too. */
async function changedPassMarks(
  tx: Transaction,
  school: SchoolSettings,
  term: string,
  change: PassMarkChange,
) {
  const isSettingUp =
    term === activeTerm(school, tx.today) &&
    school.passMarks.length === 1 &&
    !(await holdsAny(tx, 'grades')) &&
    !(await holdsAny(tx, 'assessments')) &&
    !(await holdsAny(tx, 'reports'));
  return isSettingUp
    ? passMarksWith(school.passMarks, change, '')
    : passMarksAfter(school, tx.today, term, change);
}

export async function changeSettings(
  tx: Transaction,
  { sessionsBefore, ...changes }: Changes,
): Promise<SchoolSettings> {
  const { sessions, subjects, passMark, ...plain } = changes;
  const school = await lockSettings(tx);
  const next = { ...school, ...plain };
  if (sessions) {
    Object.assign(next, withSessions(school, sessions, tx.today));
    // A resend finds its own change stored.
    const expected = [sessionsBefore ?? school.sessions, next.sessions];
    if (!expected.some((one) => isDeepStrictEqual(one, school.sessions)))
      throw new Refusal('sessions_changed');
    // Until a school has marks, it has no past to keep.
    if (!(await holdsAny(tx, 'attendance'))) next.pastSessions = [];
  }
  if (subjects) Object.assign(next, withinLimits(school, curriculumOf(school, subjects)));
  if (passMark !== undefined && passMark !== school.passMark)
    next.passMarks = await changedPassMarks(tx, next, activeTerm(next, tx.today), { passMark });

  const settings = await storeSettings(tx, next);
  const fields = (Object.keys(changes) as (keyof SchoolSettings)[]).filter(
    (name) => !isDeepStrictEqual(school[name], settings[name]),
  );
  await audit(tx, { action: 'school.changed', detail: { fields } });
  return settings;
}

export async function setPassMarks(tx: Transaction, { term, ...change }: InputOf<'setPassMarks'>) {
  const school = await lockSettings(tx);
  if (term > activeTerm(school, tx.today)) throw invalidField('term', 'in_future');
  const subjects = (change.subjects ?? []).map(({ id }) => subjectById(school, id));
  const next = await storeSettings(tx, {
    ...school,
    passMarks: await changedPassMarks(tx, school, term, change),
  });
  const markOf = (settings: SchoolSettings, subject?: Subject) => {
    const { passMark, bySubject } = passMarksIn(settings, term);
    return subject ? (bySubject[subject.id] ?? null) : passMark;
  };
  await audit(
    tx,
    [undefined, ...subjects].flatMap((subject) => {
      const [from, to] = [markOf(school, subject), markOf(next, subject)];
      return from === to
        ? []
        : { action: 'pass_mark.set', detail: { term, subject: subject?.name, from, to } };
    }),
  );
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
