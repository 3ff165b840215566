import { defineWords, type Role } from '@cake-market/contract';
import Bike from 'lucide-react-native/icons/bike';
import Cake from 'lucide-react-native/icons/cake';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import type { TabName } from '../platform/routes';
import type { Glyph } from '../ui/Icon';

export const tabLabel = defineWords<TabName>('tabs', {
  Design: 'Design',
  Bakers: 'Bakers',
  Chats: 'Chats',
  Orders: 'Orders',
  Inbox: 'Inbox',
  Board: 'Orders',
  Profile: 'Profile',
  Jobs: 'Jobs',
  History: 'History',
  Account: 'Account',
});

interface Tab {
  name: TabName;
  path: string;
  icon: Glyph;
}

const account: Tab = { name: 'Account', path: 'account', icon: CircleUser };

export const tabSets: Record<Role, Tab[]> = {
  customer: [
    { name: 'Design', path: 'designs', icon: Cake },
    { name: 'Bakers', path: 'bakers', icon: Store },
    { name: 'Chats', path: 'chats', icon: MessageCircle },
    { name: 'Orders', path: 'orders', icon: ShoppingBag },
    account,
  ],
  baker: [
    { name: 'Inbox', path: 'chats', icon: Inbox },
    { name: 'Board', path: 'orders', icon: ClipboardList },
    { name: 'Profile', path: 'profile', icon: Store },
    account,
  ],
  delivery: [
    { name: 'Jobs', path: 'jobs', icon: Bike },
    { name: 'History', path: 'history', icon: PackageCheck },
    account,
  ],
};
