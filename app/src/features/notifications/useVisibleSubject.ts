import { useNavigationState } from '@react-navigation/native';

export interface Subject {
  orderId?: string;
  conversationId?: string;
  /** The design whose quotes are being compared. */
  designId?: string;
}

const SUBJECT_ROUTE_NAMES: string[] = ['Order', 'Complaints', 'Job', 'Chat', 'CompareQuotes'];

/** Returns the id of the order, conversation or comparison that the top screen shows, if any. */
export function useVisibleSubject(): Subject | undefined {
  return useNavigationState(({ routes, index }) => {
    const route = routes[index];
    return route && SUBJECT_ROUTE_NAMES.includes(route.name) ? route.params : undefined;
  });
}
