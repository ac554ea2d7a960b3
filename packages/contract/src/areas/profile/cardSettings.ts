import { adminsOnly, endpoint } from '../../core/endpoint';
import { done, label } from '../../core/fields';
import { limits } from '../../core/limits';
import {
  dictionary,
  Fault,
  type Infer,
  list,
  nullable,
  object,
  oneOf,
  orBlank,
  partial,
  refine,
  text,
} from '../../core/schema';
import { score } from './academic';

/** What a school can leave out of its cards. */
export const cardParts = [
  'predicates',
  'descriptions',
  'memorisation',
  'activities',
  'conduct',
  'attendance',
  'note',
  'decision',
] as const;
export type CardPart = (typeof cardParts)[number];

export const conductGrades = ['A', 'B', 'C', 'D'] as const;
export type ConductGrade = (typeof conductGrades)[number];

/** What the class's lead writes beside the homeroom note. A blank removes. */
export const remarkFields = {
  conduct: oneOf(['', ...conductGrades]),
  /** By subject id. */
  descriptions: dictionary(orBlank(text(300))),
};

/** The lowest score of each predicate. Below C is D. */
export const predicateStarts = refine(object({ A: score, B: score, C: score }), (starts) => {
  if (starts.B <= starts.C) throw new Fault('not_above', { field: 'B', limit: starts.C });
  if (starts.A <= starts.B) throw new Fault('not_above', { field: 'A', limit: starts.B });
  return starts;
});
export type PredicateStarts = Infer<typeof predicateStarts>;

const cardSettingFields = {
  headName: orBlank(label),
  headTitle: label,
  /** The town that stands before the date. */
  place: orBlank(text(60)),
  /** Null follows each subject's pass mark. */
  predicates: nullable(predicateStarts),
  /** The keys of the sessions over which absence is counted. Null means those taken by class. */
  sessions: nullable(refine(list(text(40), { min: 1, max: 40 }), (keys) => [...new Set(keys)].sort())),
  leftOut: refine(list(oneOf(cardParts), { max: cardParts.length }), (parts) =>
    cardParts.filter((part) => parts.includes(part)),
  ),
};
export const cardSettings = object(cardSettingFields);
export type CardSettings = Infer<typeof cardSettings>;

export const cardSettingEndpoints = {
  getCardSettings: endpoint({
    summary: "What the school's report cards hold, who signs them, and the logo as a JPEG in base64",
    method: 'GET',
    path: '/report-cards/settings',
    access: { roles: ['teacher'] },
    feature: 'reports',
    reads: ['school'],
    input: object({}),
    output: object({ settings: cardSettings, logo: nullable(text(limits.jsonBytes)) }),
  }),
  updateCardSettings: endpoint({
    summary: "Change some of the report cards' settings",
    method: 'PATCH',
    path: '/report-cards/settings',
    access: adminsOnly,
    feature: 'reports',
    changes: ['school'],
    input: object(partial(cardSettingFields)),
    output: done,
  }),
  setSchoolLogo: endpoint({
    summary: 'Add or replace the logo on report cards',
    method: 'PUT',
    path: '/school/logo',
    access: adminsOnly,
    feature: 'reports',
    changes: ['school'],
    upload: { maxBytes: limits.imageBytes },
    input: object({}),
    output: done,
  }),
  removeSchoolLogo: endpoint({
    summary: 'Take the logo off report cards',
    method: 'DELETE',
    path: '/school/logo',
    access: adminsOnly,
    feature: 'reports',
    changes: ['school'],
    input: object({}),
    output: done,
  }),
};
