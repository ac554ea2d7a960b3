import MessageSquareWarningIcon from 'lucide-react-native/icons/message-square-warning';
import UserCogIcon from 'lucide-react-native/icons/user-cog';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { CodeBlocksCard } from '../../screens/users/CodeBlocksScreen';
import { DeletionsDueCard } from '../../screens/users/DeletionRequestsScreen';
import { settingsScreen, usersScreen } from '../chunks';
import type { RouteTable } from '../route';

export const userRoutes = {
  Settings: { screen: settingsScreen('SettingsScreen'), path: 'settings' },
  OwnName: { screen: settingsScreen('OwnNameScreen'), path: 'settings/name' },
  ChangePin: { screen: settingsScreen('ChangePinScreen'), path: 'settings/pin' },
  OtherSignIns: { screen: settingsScreen('OtherSignInsScreen'), path: 'settings/sign-ins' },
  OwnDeletion: { screen: settingsScreen('OwnDeletionScreen'), path: 'settings/deletion' },

  Users: {
    screen: usersScreen('UsersScreen'),
    path: 'admin/users',
    roles: ['admin'],
    tool: { group: 'school', label: 'users.title', icon: UserCogIcon, order: 400 },
  },
  User: { screen: usersScreen('UserScreen'), path: 'admin/users/:id', roles: ['admin'] },
  UserForm: { screen: usersScreen('UserFormScreen'), roles: ['admin'] },
  CodeBlocks: {
    screen: usersScreen('CodeBlocksScreen'),
    path: 'admin/code-blocks',
    roles: ['admin'],
    tool: { group: 'school', label: 'users.codeBlocks.title', icon: MessageSquareWarningIcon, order: 405 },
    homeCard: { component: CodeBlocksCard, order: -95 },
  },
  DeletionRequests: {
    screen: usersScreen('DeletionRequestsScreen'),
    path: 'admin/deletions',
    roles: ['admin'],
    tool: { group: 'school', label: 'users.deletion.title', icon: UserXIcon, order: 440 },
    homeCard: { component: DeletionsDueCard, order: -90 },
  },
} satisfies RouteTable;
