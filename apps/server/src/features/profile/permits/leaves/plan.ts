import {
  type Group,
  isUnused,
  type LeaveOverlap,
  type LeavePreview,
  limits,
  schoolDate,
} from '@pesantren/contract';
import { onDay } from '../../../../access/teaching';
import type { Row } from '../../../../platform/db/tables';
import { found, Refusal } from '../../../../platform/errors';
import { groupBy } from '../../../../platform/groupBy';
import type { RequestContext } from '../../../../platform/services';
import { isInGroup, studentCaption } from '../../../students/members';
import { wasEnrolled } from '../../../students/selection';
import { type Amendment, correction } from '../changes';
import { selectWithStudents } from '../desk';
import { openStatuses, type Period, refusePastPeriod, selectOverlapping } from '../period';

export interface LeaveTerms extends Period {
  reason: string;
  groups?: Group[];
}

interface Member {
  id: string;
  name: string;
}
type Overlap = Row<'permits'> & LeaveOverlap;

export interface LeavePlan {
  /** Those who get a permit. */
  granted: Member[];
  /** The leave's permits that follow a correction. */
  changed: (Amendment & { student: Member })[];
  overlaps: Overlap[];
}

/** Who is enrolled, and in one of the groups, on the first day; or today, once it has begun. */
async function membersOf(
  { db, today, school }: RequestContext,
  { from, groups }: LeaveTerms,
  isNew: boolean,
): Promise<Member[]> {
  const firstDay = schoolDate(from, school.timeZone);
  const when = onDay(firstDay > today ? firstDay : today);
  const enrolled = db.selectFrom('students').select(['id', 'name']).where(wasEnrolled(when));
  if (!groups) return enrolled.execute();
  const members = new Map<string, Member>();
  for (const group of groups) {
    const students = await enrolled.where(isInGroup(group, when)).execute();
    // A misspelt name must not quietly leave a class without its holiday.
    if (isNew && !students.length) throw new Refusal('nobody_in_group', { name: group.name });
    for (const student of students) members.set(student.id, student);
  }
  return [...members.values()];
}

/** What was changed for one student stays, and so does the departure of one who has left. */
function following(permit: Row<'permits'>, stored: Row<'leaves'>, terms: LeaveTerms) {
  const follow = (field: 'reason' | 'from' | 'to') =>
    (permit[field] === stored[field] ? terms : permit)[field];
  return { reason: follow('reason'), from: permit.leftAt ? permit.from : follow('from'), to: follow('to') };
}

const liesInside = (inner: Period, outer: Period) =>
  outer.from <= inner.from && inner.to <= outer.to && (outer.from !== inner.from || inner.to !== outer.to);

/** Everyone whom these terms concern: the members, and those who hold a permit from the leave. */
export async function peopleOf(context: RequestContext, terms: LeaveTerms, stored?: Row<'leaves'>) {
  refusePastPeriod(context.now, terms, stored);
  const holders = stored
    ? await selectWithStudents(context.db)
        .select(['students.id', 'name'])
        .where('leaveId', '=', stored.id)
        .execute()
    : [];
  const members = terms.to > context.now ? await membersOf(context, terms, !stored) : [];
  return [...new Map([...holders, ...members].map((student) => [student.id, student])).values()];
}

/**
 * A student's own permit is never stretched to the leave: one who is at the dentist for two hours would go
 * unmissed for two weeks.
 */
export async function planLeave(
  { db, now }: RequestContext,
  people: readonly Member[],
  terms: LeaveTerms,
  stored?: Row<'leaves'>,
): Promise<LeavePlan> {
  const held = stored
    ? await db.selectFrom('permits').selectAll().where('leaveId', '=', stored.id).execute()
    : [];
  const heldBy = new Map(held.map((permit) => [permit.studentId, permit]));
  // A permit that follows only in part can reach from the old period to the new.
  const { from, to } = stored ?? terms;
  const reach = { from: from < terms.from ? from : terms.from, to: to > terms.to ? to : terms.to };
  const others = await selectOverlapping(db, now, reach)
    .innerJoin('students', 'students.id', 'permits.studentId')
    .selectAll('permits')
    .select(studentCaption)
    .$if(Boolean(stored), (all) => all.where('leaveId', 'is distinct from', found(stored).id))
    .execute();
  const othersOf = groupBy(others, ({ studentId }) => studentId);

  const plan: LeavePlan = { granted: [], changed: [], overlaps: [] };
  for (const student of people) {
    const permit = heldBy.get(student.id);
    if (permit && !openStatuses.includes(permit.status)) continue;
    const wanted = permit && stored ? following(permit, stored, terms) : terms;
    const amendment = permit && correction(permit, wanted);
    if (amendment && (!amendment.changes.length || wanted.to <= wanted.from)) continue;

    const inTheWay = (othersOf.get(student.id) ?? []).filter(
      (own) => own.from < wanted.to && own.to > wanted.from,
    );
    const staying = inTheWay.filter((own) => !isUnused(own) || !liesInside(own, wanted));
    if (staying.length) {
      plan.overlaps.push(...staying.map((own) => ({ ...own, outcome: 'kept' as const })));
      continue;
    }
    plan.overlaps.push(...inTheWay.map((own) => ({ ...own, outcome: 'replaced' as const })));
    if (amendment) plan.changed.push({ ...amendment, student });
    else plan.granted.push(student);
  }
  return plan;
}

export function previewOf({ granted, changed, overlaps }: LeavePlan): LeavePreview {
  const studentsWith = (wanted: LeaveOverlap['outcome']) =>
    new Set(overlaps.filter(({ outcome }) => outcome === wanted).map(({ studentId }) => studentId)).size;
  // Another leave's permits come last, since they could fill the list.
  const rank = ({ leaveId }: Overlap) => Number(Boolean(leaveId));
  return {
    granted: granted.length,
    changed: changed.length,
    replaced: studentsWith('replaced'),
    kept: studentsWith('kept'),
    overlaps: overlaps
      .toSorted((a, b) => rank(a) - rank(b) || a.studentName.localeCompare(b.studentName))
      .slice(0, limits.pageRows),
  };
}
