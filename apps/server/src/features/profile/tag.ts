import { type FeatureKey, profileSections, type SchoolSettings, VERSION } from '@pesantren/contract';
import type { StudentView } from '../../access/students';
import { hashToken } from '../../platform/ids';
import type { RequestContext } from '../../platform/services';

/** All that a profile reads of the school. A test holds it to these two lists. */
export const shownFeatures: readonly FeatureKey[] = [...profileSections, 'mentoring', 'security'];

export const shownSettings = (school: SchoolSettings) =>
  ({
    timeZone: school.timeZone,
    termStarts: school.termStarts,
    passMarks: school.passMarks,
    weights: school.weights,
    curriculum: school.curriculum.map(({ id, name }) => [id, name]),
    holidays: school.holidays.map(({ first, last }) => [first, last]),
  }) satisfies Partial<Record<keyof SchoolSettings, unknown>>;

const digests = new WeakMap<SchoolSettings, string>();

function digestOf(school: SchoolSettings): string {
  let digest = digests.get(school);
  if (!digest) digests.set(school, (digest = hashToken(JSON.stringify(shownSettings(school)))));
  return digest;
}

/**
 * Names everything that a profile depends on, and nothing else: the student's records and the names on them
 * (`version`), the settings that show, the date, and what the reader may see and do.
 */
export function profileTag(
  { school, flags, today, rosterDay }: RequestContext,
  { id, version, roles }: StudentView,
  rights: object,
): string {
  const features = shownFeatures.map((key) => flags[key]);
  const state = [VERSION, id, version, digestOf(school), features, today, rosterDay, roles, rights];
  return `W/"${hashToken(JSON.stringify(state)).slice(0, 22)}"`;
}
