import type { Role } from '@cake-market/contract';
import type { TabName } from '../platform/routes';

interface Tab {
  name: TabName;
  path: string;
}

const account: Tab = { name: 'Account', path: 'account' };

export const tabSets: Record<Role, Tab[]> = {
  customer: [
    { name: 'Design', path: 'designs' },
    { name: 'Bakers', path: 'bakers' },
    { name: 'Chats', path: 'chats' },
    { name: 'Orders', path: 'orders' },
    account,
  ],
  baker: [
    { name: 'Inbox', path: 'chats' },
    { name: 'Board', path: 'orders' },
    { name: 'Profile', path: 'profile' },
    account,
  ],
  delivery: [{ name: 'Jobs', path: 'jobs' }, { name: 'History', path: 'history' }, account],
};
