import { adminsOnly, endpoint } from '../../core/endpoint';
import { label, phone, term, timeOfDay } from '../../core/fields';
import {
  boolean,
  dictionary,
  Fault,
  type Infer,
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
import { score } from '../profile/academic';

const session = object({ key: text(40), name: label, startsAt: timeOfDay });
export type SchoolSession = Infer<typeof session>;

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
  clinicPhone: orBlank(phone),
  /** Null follows the calendar. */
  currentTerm: nullable(term),
  sessions: distinct(list(session, { min: 1, max: 20 }), ({ key }) => key),
  subjects: distinct(list(label, { max: 100 }), (subject) => subject),
  passMark: score,
};
export const schoolSettings = object(schoolFields);
export type SchoolSettings = Infer<typeof schoolSettings>;

const flagFields = { enabled: boolean, roles: list(oneOf(roles), { max: roles.length }) };
export const flagsByKey: Schema<Flags> = dictionary(object(flagFields));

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
    input: object(partial(schoolFields)),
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
