import { studentGrants } from '@pesantren/contract';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { InvitationsScreen } from '../../screens/linking/InvitationsScreen';
import { InvitedStudentsScreen } from '../../screens/linking/InvitedStudentsScreen';
import { LinkBlocksCard, LinkBlocksScreen } from '../../screens/linking/LinkBlocksScreen';
import { LinkDeskScreen } from '../../screens/linking/LinkDeskScreen';
import { LinkSlipsScreen } from '../../screens/linking/LinkSlipsScreen';
import { LinkStudentScreen } from '../../screens/linking/LinkStudentScreen';
import { LinkUnblockScreen } from '../../screens/linking/LinkUnblockScreen';
import { PassOnLinkScreen } from '../../screens/linking/PassOnLinkScreen';
import { StudentLinksScreen } from '../../screens/linking/StudentLinksScreen';
import type { RouteTable } from '../route';

export const linkRoutes = {
  LinkStudent: { screen: LinkStudentScreen, path: 'link' },
  PassOnLink: { screen: PassOnLinkScreen, ...studentGrants.shareLink },
  LinkDesk: {
    screen: LinkDeskScreen,
    path: 'office/links',
    ...studentGrants.manage,
    tool: { group: 'students', label: 'linking.desk.title', icon: QrCodeIcon, order: 110 },
  },
  Invitations: { screen: InvitationsScreen, path: 'office/invitations', ...studentGrants.manage },
  InvitedStudents: { screen: InvitedStudentsScreen, ...studentGrants.manage },
  StudentLinks: { screen: StudentLinksScreen, path: 'office/links/:studentId', ...studentGrants.manage },
  LinkBlocks: {
    screen: LinkBlocksScreen,
    path: 'office/link-blocks',
    ...studentGrants.manage,
    homeCard: { component: LinkBlocksCard, order: -85 },
  },
  LinkSlips: { screen: LinkSlipsScreen, ...studentGrants.manage },
  LinkUnblock: { screen: LinkUnblockScreen, ...studentGrants.manage },
} satisfies RouteTable;
