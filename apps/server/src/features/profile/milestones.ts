import {
  BEGINNING,
  classLevel,
  FOREVER,
  groupKinds,
  groupNameKey,
  isEnrolled,
  type Milestone,
  type Period,
  type Profile,
} from '@pesantren/contract';
import { prepared, preparedList } from '../../platform/db/prepared';
import type { Row } from '../../platform/db/tables';
import type { RequestContext } from '../../platform/services';
import { dayAfter, spanOn } from '../students/history/spans';

type Enrolment = Pick<Row<'enrolments'>, 'firstDay' | 'lastDay' | 'status'>;
type Membership = Omit<Row<'memberships'>, 'studentId'>;

const selectEnrolments = prepared(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('enrolments')
    .select(['firstDay', 'lastDay', 'status'])
    .where('studentId', '=', studentId)
    .orderBy('firstDay'),
);

const selectMemberships = preparedList(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('memberships')
    .select(['kind', 'firstDay', 'lastDay', 'groupId', 'name', 'year'])
    .where('studentId', '=', studentId)
    .orderBy('firstDay'),
);

/** The stretches in which the student belongs to the school, on leave or not. */
function staysOf(enrolments: readonly Enrolment[]): Period[] {
  const stays: Period[] = [];
  for (const [index, { firstDay, lastDay, status }] of enrolments.entries()) {
    if (!isEnrolled({ status })) continue;
    const before = enrolments[index - 1];
    const continued = before && isEnrolled(before) ? stays.pop() : undefined;
    stays.push({ first: continued?.first ?? firstDay, last: lastDay });
  }
  return stays;
}

function statusChanges(enrolments: readonly Enrolment[], classes: readonly Membership[]): Milestone[] {
  return enrolments.flatMap(({ firstDay: date, status }, index): Milestone | [] => {
    const before = enrolments[index - 1];
    if (date === BEGINNING || status === before?.status) return [];
    if (status !== 'active') return { date, event: status };
    if (before?.status === 'on_leave') return { date, event: 'resumed' };
    return { date, event: before ? 'returned' : 'arrived', kind: 'class', to: spanOn(classes, date)?.name };
  });
}

const isPromotion = (from: Membership, to: Membership) =>
  to.year > from.year && (classLevel(to.name) ?? 0) > (classLevel(from.name) ?? Infinity);

/** Changes within one kind of group. Those that come with an arrival or a leaving are told by that. */
function groupChanges(spans: readonly Membership[], stays: readonly Period[]): Milestone[] {
  const changes: Milestone[] = [];
  for (const [index, span] of spans.entries()) {
    const { kind, name, firstDay, lastDay } = span;
    const [previous, next] = [spans[index - 1], spans[index + 1]];
    if (previous && dayAfter(previous.lastDay) === firstDay) {
      // A rename keeps the group, and a new year may keep the name.
      if (previous.groupId !== span.groupId && groupNameKey(previous.name) !== groupNameKey(name)) {
        const event = isPromotion(previous, span) ? 'promoted' : 'moved';
        changes.push({ date: firstDay, event, kind, from: previous.name, to: name });
      }
    } else if (!stays.some(({ first }) => first === firstDay) && firstDay !== BEGINNING)
      changes.push({ date: firstDay, event: 'placed', kind, to: name });

    const endsWithStay = lastDay === FOREVER || stays.some(({ last }) => last === lastDay);
    if (!endsWithStay && next?.firstDay !== dayAfter(lastDay))
      changes.push({ date: dayAfter(lastDay), event: 'unplaced', kind, from: name });
  }
  return changes;
}

/** What is planned stays with the office until its day, except when a student who is away is to come. */
export async function milestonesOf(
  { db, today }: RequestContext,
  studentId: string,
): Promise<Pick<Profile, 'stays' | 'arrivesOn' | 'milestones'>> {
  const enrolments = await selectEnrolments(db, { studentId });
  const memberships = await selectMemberships(db, { studentId });
  const ofKind = (wanted: string) => memberships.filter(({ kind }) => kind === wanted);
  const stays = staysOf(enrolments);
  const currentOrNext = stays.find(({ last }) => last >= today);
  return {
    stays: stays
      .filter(({ first }) => first <= today)
      .map(({ first, last }) => ({ first, last: last < today ? last : FOREVER })),
    arrivesOn: currentOrNext && currentOrNext.first > today ? currentOrNext.first : undefined,
    milestones: [
      ...statusChanges(enrolments, ofKind('class')),
      ...groupKinds.flatMap((kind) => groupChanges(ofKind(kind), stays)),
    ]
      .filter(({ date }) => date <= today)
      .sort((a, b) => b.date.localeCompare(a.date)),
  };
}
