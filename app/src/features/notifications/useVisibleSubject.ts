import { findFocusedRoute, useNavigationState } from '@react-navigation/native';
import { useIsWide } from '../../ui/theme';

export interface Subject {
  orderId?: string;
  conversationId?: string;
  /** The design whose quotes are being compared. */
  designId?: string;
}

const SUBJECT_ROUTE_NAMES: string[] = ['Order', 'Complaints', 'Job', 'Chat', 'CompareQuotes'];
/** Tabs that show a chat beside their list, on a wide screen only. */
const INBOX_TAB_NAMES: string[] = ['Chats', 'Inbox'];

/** Returns the id of the order, conversation or comparison that the top screen shows, if any. */
export function useVisibleSubject(): Subject | undefined {
  const isWide = useIsWide();
  return useNavigationState((state) => {
    const route = findFocusedRoute(state);
    if (!route) return undefined;
    const isSplitInbox = isWide && INBOX_TAB_NAMES.includes(route.name);
    return isSplitInbox || SUBJECT_ROUTE_NAMES.includes(route.name) ? route.params : undefined;
  });
}
