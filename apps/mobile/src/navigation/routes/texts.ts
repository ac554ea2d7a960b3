import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import { TextLimitsScreen } from '../../screens/school/TextLimitsScreen';
import { TextMessagesScreen, UnsentTextsCard } from '../../screens/school/TextMessagesScreen';
import type { RouteTable } from '../route';

export const textRoutes = {
  TextMessages: {
    screen: TextMessagesScreen,
    path: 'admin/texts',
    roles: ['admin'],
    tool: { group: 'school', label: 'texts.title', icon: MessageSquareTextIcon, order: 406 },
    homeCard: { component: UnsentTextsCard, order: -97 },
  },
  TextLimits: { screen: TextLimitsScreen, path: 'admin/texts/limits', roles: ['admin'] },
} satisfies RouteTable;
