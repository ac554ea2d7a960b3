import type { InvitationStage } from '@pesantren/contract';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import SendIcon from 'lucide-react-native/icons/send';
import type { Tone } from '../../theme';

export const stageLooks: Record<InvitationStage, { icon: LucideIcon; tone: Tone }> = {
  linked: { icon: CircleCheckIcon, tone: 'good' },
  sent: { icon: SendIcon, tone: 'info' },
  waiting: { icon: ClockIcon, tone: 'waiting' },
  failed: { icon: CircleAlertIcon, tone: 'bad' },
  unsent: { icon: MessageSquareIcon, tone: 'neutral' },
  noNumber: { icon: PhoneOffIcon, tone: 'waiting' },
};
