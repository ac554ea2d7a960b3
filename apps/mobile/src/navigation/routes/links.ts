import { studentGrants } from '@pesantren/contract';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { LinkBlocksCard } from '../../screens/linking/LinkBlocksScreen';
import { linkingScreen } from '../chunks';
import type { RouteTable } from '../route';

export const linkRoutes = {
  LinkStudent: { screen: linkingScreen('LinkStudentScreen'), path: 'link' },
  PassOnLink: { screen: linkingScreen('PassOnLinkScreen'), ...studentGrants.shareLink },
  LinkDesk: {
    screen: linkingScreen('LinkDeskScreen'),
    path: 'office/links',
    ...studentGrants.manage,
    tool: { group: 'students', label: 'linking.desk.title', icon: QrCodeIcon, order: 110 },
  },
  Invitations: {
    screen: linkingScreen('InvitationsScreen'),
    path: 'office/invitations',
    ...studentGrants.manage,
  },
  InvitedStudents: { screen: linkingScreen('InvitedStudentsScreen'), ...studentGrants.manage },
  StudentLinks: {
    screen: linkingScreen('StudentLinksScreen'),
    path: 'office/links/:studentId',
    ...studentGrants.manage,
  },
  LinkBlocks: {
    screen: linkingScreen('LinkBlocksScreen'),
    path: 'office/link-blocks',
    ...studentGrants.manage,
    homeCard: { component: LinkBlocksCard, order: -85 },
  },
  LinkSlips: { screen: linkingScreen('LinkSlipsScreen'), ...studentGrants.manage },
  LinkUnblock: { screen: linkingScreen('LinkUnblockScreen'), ...studentGrants.manage },
} satisfies RouteTable;
