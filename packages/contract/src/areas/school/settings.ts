import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { date, id, label, phone, term, timeOfDay } from '../../core/fields';
import {
  boolean,
  dictionary,
  Fault,
  type Infer,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  orBlank,
  partial,
  refine,
  type Schema,
  text,
} from '../../core/schema';
import { featureKeys, type Flags } from '../../rules/features';
import { roles } from '../../rules/roles';
import { schoolZones } from '../../rules/schoolTime';
import { score, weightFields } from '../profile/academic';
import { groupKinds } from '../students/directory';
import { textSettingFields } from '../texts';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const sessionFields = { key: text(40), name: label, startsAt: timeOfDay };
/** The kind of group that takes the roll, and its weekdays, from 0 for Monday. */
export const sessionRules = {
  kind: oneOf(groupKinds),
  weekdays: refine(list(integer(0, 6), { min: 1, max: 7 }), (days) => [...new Set(days)].sort()),
  /** Whether guardians are told of an unexcused absence. They are, unless it is false. */
  tellsGuardians: optional(boolean),
};
const session = object({ ...sessionFields, ...sessionRules });
export type SchoolSession = Infer<typeof session>;

export const MAX_OFFERED_SUBJECTS = 100;
export const MAX_SPELLINGS = 50;

export const subjectSections = ['formal', 'diniyah'] as const;

export const subjectFields = {
  name: label,
  section: oneOf(subjectSections),
  /** Other names that an import or a call may use. */
  spellings: list(label, { max: MAX_SPELLINGS }),
  /** No longer offered for new grades. */
  isRetired: boolean,
};
const subject = object({ id, ...subjectFields });
export type Subject = Infer<typeof subject>;

export const holidayFields = { name: label, first: date, last: date };
const holiday = object({ id, ...holidayFields });
export type Holiday = Infer<typeof holiday>;

const distinct = <T>(entries: Schema<T[]>, keyOf: (entry: T) => string) =>
  refine(entries, (values) => {
    if (new Set(values.map((value) => keyOf(value).toLowerCase())).size < values.length)
      throw new Fault('repeated');
    return values;
  });

export const schoolFields = {
  name: label,
  address: orBlank(text(300)),
  timeZone: oneOf(schoolZones),
  /** Public: it is shown before sign-in too. */
  officePhone: orBlank(phone),
  clinicPhone: orBlank(phone),
  /** Null follows the calendar. */
  currentTerm: nullable(term),
  sessions: distinct(
    list(object({ ...sessionFields, ...partial(sessionRules) }), { min: 1, max: 20 }),
    ({ key }) => key,
  ),
  /** The names of those on offer, in order. */
  subjects: distinct(list(label, { max: MAX_OFFERED_SUBJECTS }), (subject) => subject),
  /** A change holds from the current term on. */
  passMark: score,
};
export const schoolSettings = object({
  ...schoolFields,
  sessions: list(session),
  /** The sessions as they were up to and including each `last` day, oldest first. */
  pastSessions: list(object({ last: date, sessions: list(session) })),
  /** Every subject that the school has or had, in order. */
  curriculum: list(subject),
  /** Each holds from its term until the next one's. The first has no term. */
  passMarks: list(object({ from: orBlank(term), passMark: score, bySubject: dictionary(score) })),
  /** What each kind of assessment weighs, for the terms that differ from the usual. */
  weights: optional(dictionary(object(weightFields))),
  termStarts: dictionary(date),
  holidays: list(holiday),
  /** Read them through `textSettingsOf`, which has the defaults. */
  ...partial(textSettingFields),
});
export type SchoolSettings = Infer<typeof schoolSettings>;

const flagFields = { enabled: boolean, roles: list(oneOf(roles), { max: roles.length }) };
export const flagsByKey: Schema<Flags> = dictionary(object(flagFields));

export const schoolErrors = {
  sessions_changed: [409, 'Someone else has changed the sessions since you read them.'],
} as const satisfies ErrorTable;

export const schoolEndpoints = {
  health: endpoint({
    summary: 'Whether the server and its database answer, and there is room to save',
    method: 'GET',
    path: '/health',
    access: 'public',
    reads: [],
    input: object({}),
    output: object({ status: oneOf(['ok']), schoolName: label, isDemo: boolean }),
  }),
  updateSchool: endpoint({
    summary: "Change some of the school's settings",
    method: 'PATCH',
    path: '/school',
    access: adminsOnly,
    changes: ['school'],
    input: object({
      ...partial(schoolFields),
      ...partial(textSettingFields),
      /** The sessions that the caller edited. With it, `sessions` can't undo another admin's change. */
      sessionsBefore: optional(list(session, { max: 20 })),
    }),
    output: schoolSettings,
  }),
  setFlag: endpoint({
    summary: 'Turn a feature on or off, or limit it to some roles',
    method: 'PUT',
    path: '/flags/:key',
    access: adminsOnly,
    changes: ['school'],
    input: object({ key: oneOf(featureKeys), enabled: boolean, roles: optional(flagFields.roles) }),
    output: object({ key: oneOf(featureKeys), ...flagFields }),
  }),
};
