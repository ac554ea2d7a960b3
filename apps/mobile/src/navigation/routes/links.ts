import { studentGrants } from '@pesantren/contract';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { LinkBlocksCard, LinkBlocksScreen } from '../../screens/linking/LinkBlocksScreen';
import { LinkDeskScreen } from '../../screens/linking/LinkDeskScreen';
import { LinkSlipsScreen } from '../../screens/linking/LinkSlipsScreen';
import { LinkStudentScreen } from '../../screens/linking/LinkStudentScreen';
import { LinkUnblockScreen } from '../../screens/linking/LinkUnblockScreen';
import { StudentLinksScreen } from '../../screens/linking/StudentLinksScreen';
import type { RouteTable } from '../route';

export const linkRoutes = {
  LinkStudent: { screen: LinkStudentScreen, path: 'link' },
  LinkDesk: {
    screen: LinkDeskScreen,
    path: 'office/links',
    ...studentGrants.manage,
    tool: { group: 'students', label: 'linking.desk.title', icon: QrCodeIcon, order: 110 },
  },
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
