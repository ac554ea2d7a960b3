import { studentGrants } from '@pesantren/contract';
import { SharedNotesScreen } from '../../screens/profile/activities/SharedNotes';
import type { RouteTable } from '../route';

export const activityRoutes = {
  SharedNotes: { ...studentGrants.activities, screen: SharedNotesScreen, path: 'notes/:studentId' },
} satisfies RouteTable;
