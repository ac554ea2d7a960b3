import {
  type Activity,
  type Announcement,
  type Endpoint,
  endpoints,
  isPermitted,
  type Me,
  type Page,
  type Profile,
  refusalOf,
  type Role,
  studentTopics,
} from '@pesantren/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { personalStore } from '../stores/personal';
import { fileStore } from './fileStore';
import { queryClient } from './queryCache';
import { keyMatches, type QueryFilter, type QueryInput, removeStoredQueries } from './queryStorage';

type Reach = Pick<Me, 'roles' | 'flags' | 'studentId' | 'groups' | 'taughtStudentIds'> & {
  ownStudentIds: string[];
};

/** What the user could read when the phone's copies were last sifted. */
const useReach = personalStore<{ reach?: Reach }>('reach', {});

function rolesOver(reach: Reach, studentId: string): Role[] {
  const ties: Partial<Record<Role, boolean>> = {
    guardian: reach.ownStudentIds.includes(studentId) && studentId !== reach.studentId,
    student: studentId === reach.studentId,
    teacher: reach.taughtStudentIds.includes(studentId),
    applicant: false,
  };
  return reach.roles.filter((role) => ties[role] ?? true);
}

/** The roles through which the user may make this call. The answer can hold more with each of them. */
function grantingRoles(
  reach: Reach,
  { access, feature }: Endpoint,
  { studentId = '', kind, name }: QueryInput,
): Role[] {
  if (typeof access === 'object' && 'student' in access)
    return rolesOver(reach, studentId).filter((role) => isPermitted(access.student, [role], reach.flags));
  const grant = { roles: typeof access === 'object' ? access.roles : reach.roles, feature };
  const isOwnGroup = !name || reach.groups.some((group) => group.kind === kind && group.name === name);
  return reach.roles.filter(
    (role) => !refusalOf(grant, [role], reach.flags) && (role !== 'teacher' || isOwnGroup),
  );
}

const hasLost = <T>(before: readonly T[], now: readonly T[]) => before.some((one) => !now.includes(one));

/** A lead gets shared mentoring notes with a profile, and the lead of a room or dorm its standing health notes. */
const groupsLed = ({ groups }: Reach) =>
  groups.flatMap(({ kind, name, role }) => (role === 'lead' ? `${kind} ${name}` : []));

function outOfReach(now: Reach, before: Reach): QueryFilter {
  const hasLostStudent = hasLost(before.taughtStudentIds, now.taughtStudentIds);
  const hasLostLead = hasLost(groupsLed(before), groupsLed(now));
  return (endpoint, input) => {
    const roles = grantingRoles(now, endpoint, input);
    if (typeof endpoint.access === 'string' || !roles.length) return !roles.length;
    const isForLeads = endpoint.reads?.some((topic) => topic === 'health' || topic === 'mentoring');
    if (hasLostLead && isForLeads && roles.every((role) => role === 'teacher')) return true;
    const spansStudents =
      !input.studentId && !input.name && endpoint.reads?.some((topic) => topic in studentTopics);
    return (
      hasLost(grantingRoles(before, endpoint, input), roles) ||
      Boolean(hasLostStudent && spansStudents && roles.every((role) => role === 'teacher'))
    );
  };
}

/** Erases the answers and files that the user may no longer read: after an unlink, or a lost role, group or feature. */
export async function eraseOutOfReach({
  roles,
  flags,
  studentId,
  groups,
  taughtStudentIds,
  students,
}: Me): Promise<void> {
  const now = {
    roles,
    flags,
    studentId,
    groups,
    taughtStudentIds,
    ownStudentIds: students.map(({ id }) => id),
  };
  const stored = useReach.getState().reach;
  if (JSON.stringify(now) === JSON.stringify(stored)) return;
  const before = stored ?? now;
  const filter = outOfReach(now, before);
  await removeStoredQueries(filter);
  if (before.roles.includes('admin') && !roles.includes('admin')) await fileStore.removeAll();
  for (const id of [...before.ownStudentIds, ...before.taughtStudentIds]) {
    if (!isPermitted('activities', rolesOver(now, id), flags))
      await fileStore.removeAll(activityPhotoPrefix(id));
    if (!isPermitted('profile', rolesOver(now, id), flags)) await fileStore.removeAll(id);
    // A report's name starts with the student's id, and a photo's ends with it.
    else if (!isPermitted('reports', rolesOver(now, id), flags)) await fileStore.removeAll(`${id}-`);
  }
  await useReach.setState({ reach: now });
  if (!stored) return;
  // What the user has gained shows in answers that are on screen already.
  await Promise.all([
    queryClient.resetQueries({ predicate: ({ queryKey }) => keyMatches(filter, queryKey) }),
    queryClient.invalidateQueries(
      { predicate: ({ queryKey }) => keyMatches(({ access }) => typeof access === 'object', queryKey) },
      { cancelRefetch: false },
    ),
  ]);
}

export const activityPhotoPrefix = (studentId: string): string => `${studentId}.activity`;

export const photoFileName = (studentId: string, photoId: string): string => `photo-${photoId}-${studentId}`;

const listedFiles = new WeakMap<object, { reportIds: string[]; photoId?: string }>();

// A card or photo that leaves the profile was withdrawn or replaced, and may be another child's.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  const profile =
    type === 'updated' && query.queryKey[0] === 'getProfile' && (query.state.data as Profile | undefined);
  if (!profile) return;
  const { student, reports, photoId } = profile;
  const reportIds = reports?.items.map(({ id }) => id) ?? [];
  const before = listedFiles.get(query);
  for (const id of before?.reportIds ?? [])
    if (!reportIds.includes(id)) fileStore.removeAll(id).catch(() => {});
  if (before?.photoId && before.photoId !== photoId)
    fileStore.remove(photoFileName(student.id, before.photoId)).catch(() => {});
  listedFiles.set(query, { reportIds, photoId });
});

const listedPhotos = new WeakMap<object, string[]>();

function activitiesIn(name: unknown, answer: unknown): Activity[] | undefined {
  if (name === 'getProfile') return (answer as Profile | undefined)?.activities?.items;
  if (name !== 'listActivities') return undefined;
  return (answer as InfiniteData<Page<Activity>> | undefined)?.pages.flatMap(({ items }) => items);
}

// So may an activity's photo. One that has only moved to a later page is downloaded again when it is next seen.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  const activities = type === 'updated' && activitiesIn(query.queryKey[0], query.state.data);
  if (!activities) return;
  const photoIds = activities.flatMap((activity) => activity.photoIds);
  for (const id of listedPhotos.get(query) ?? [])
    if (!photoIds.includes(id)) fileStore.removeAll(id).catch(() => {});
  listedPhotos.set(query, photoIds);
});

// An item that the feed no longer lists may have been withdrawn, so no other copy of it stays. Offline, a
// filtered feed is read from the whole one.
queryClient.getQueryCache().subscribe((event) => {
  const [name, feedInput] = event.query.queryKey as [string, QueryInput];
  if (name !== 'listNews' || feedInput.type || event.type !== 'updated' || event.action.type !== 'success')
    return;
  const { pages } = event.query.state.data as InfiniteData<Page<Announcement>>;
  const listed = pages.flatMap(({ items }) => items.map(({ id }) => id));
  const isUnlisted: QueryFilter = (endpoint, { id = '', type }) =>
    endpoint === endpoints.getAnnouncement
      ? !listed.includes(id)
      : endpoint === endpoints.listNews && Boolean(type);
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ queryKey }) => keyMatches(isUnlisted, queryKey),
  });
  removeStoredQueries(isUnlisted).catch(() => {});
});
