import MessageSquareWarningIcon from 'lucide-react-native/icons/message-square-warning';
import UserCogIcon from 'lucide-react-native/icons/user-cog';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { ChangePinScreen } from '../../screens/settings/ChangePinScreen';
import { OtherSignInsScreen } from '../../screens/settings/OtherSignInsScreen';
import { OwnDeletionScreen } from '../../screens/settings/OwnDeletionScreen';
import { OwnNameScreen } from '../../screens/settings/OwnNameScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { CodeBlocksCard, CodeBlocksScreen } from '../../screens/users/CodeBlocksScreen';
import { DeletionRequestsScreen, DeletionsDueCard } from '../../screens/users/DeletionRequestsScreen';
import { UserFormScreen } from '../../screens/users/UserFormScreen';
import { UserScreen } from '../../screens/users/UserScreen';
import { UsersScreen } from '../../screens/users/UsersScreen';
import type { RouteTable } from '../route';

export const userRoutes = {
  Settings: { screen: SettingsScreen, path: 'settings' },
  OwnName: { screen: OwnNameScreen, path: 'settings/name' },
  ChangePin: { screen: ChangePinScreen, path: 'settings/pin' },
  OtherSignIns: { screen: OtherSignInsScreen, path: 'settings/sign-ins' },
  OwnDeletion: { screen: OwnDeletionScreen, path: 'settings/deletion' },

  Users: {
    screen: UsersScreen,
    path: 'admin/users',
    roles: ['admin'],
    tool: { group: 'school', label: 'users.title', icon: UserCogIcon, order: 400 },
  },
  User: { screen: UserScreen, path: 'admin/users/:id', roles: ['admin'] },
  UserForm: { screen: UserFormScreen, roles: ['admin'] },
  CodeBlocks: {
    screen: CodeBlocksScreen,
    path: 'admin/code-blocks',
    roles: ['admin'],
    tool: { group: 'school', label: 'users.codeBlocks.title', icon: MessageSquareWarningIcon, order: 405 },
    homeCard: { component: CodeBlocksCard, order: -95 },
  },
  DeletionRequests: {
    screen: DeletionRequestsScreen,
    path: 'admin/deletions',
    roles: ['admin'],
    tool: { group: 'school', label: 'users.deletion.title', icon: UserXIcon, order: 440 },
    homeCard: { component: DeletionsDueCard, order: -90 },
  },
} satisfies RouteTable;
