import { isPermitted, type Me } from '@pesantren/contract';
import { queryClient, queryFor } from './queryCache';
import { socket } from './socket';

/** The input of `listGroups` for the groups that this user records for. */
export const groupsToRecord = ({ roles }: Me) => ({ assignedOnly: !roles.includes('admin') });

async function fetchRosters(me: Me): Promise<void> {
  await queryClient.prefetchQuery(queryFor('listGroups', groupsToRecord(me)));
  const assigned = await queryClient.fetchQuery(queryFor('listGroups', { assignedOnly: true }));
  for (const { kind, name } of assigned.items) {
    if (isPermitted('writeAttendance', me.roles, me.flags))
      await queryClient.prefetchQuery(queryFor('getRollSheet', { kind, name }));
    if (isPermitted('writeRecitation', me.roles, me.flags))
      await queryClient.prefetchQuery(queryFor('listReciters', { kind, name }));
  }
}

/** Puts a teacher's groups on the phone before they are needed without signal. Returns the function that stops. */
export function prefetchRosters(me: Me | undefined): (() => void) | undefined {
  if (!me?.roles.includes('teacher')) return undefined;
  const refresh = () => fetchRosters(me).catch(() => {});
  void refresh();
  socket.on('connect', refresh);
  return () => void socket.off('connect', refresh);
}
