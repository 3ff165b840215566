import type { NoticeGroup } from '@cake-market/contract';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { Glyph } from '../../ui/Icon';

export const groupIcons: Record<NoticeGroup, Glyph> = {
  orders: ShoppingBag,
  quotes: IndianRupee,
  messages: MessageCircle,
  reminders: AlarmClock,
};
