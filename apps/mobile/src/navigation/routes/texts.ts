import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import { UnsentTextsCard } from '../../screens/school/TextMessagesScreen';
import { schoolScreen } from '../chunks';
import type { RouteTable } from '../route';

export const textRoutes = {
  TextMessages: {
    screen: schoolScreen('TextMessagesScreen'),
    path: 'admin/texts',
    roles: ['admin'],
    tool: { group: 'school', label: 'texts.title', icon: MessageSquareTextIcon, order: 406 },
    homeCard: { component: UnsentTextsCard, order: -97 },
  },
  TextLimits: { screen: schoolScreen('TextLimitsScreen'), path: 'admin/texts/limits', roles: ['admin'] },
} satisfies RouteTable;
