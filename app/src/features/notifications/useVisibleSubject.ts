import { useNavigationState } from '@react-navigation/native';

export interface Subject {
  orderId?: string;
  conversationId?: string;
}

const SUBJECT_ROUTE_NAMES: string[] = ['Order', 'Complaints', 'Job', 'Chat'];

/** Returns the id of the order or conversation that the top screen shows, if any. */
export function useVisibleSubject(): Subject | undefined {
  return useNavigationState(({ routes, index }) => {
    const route = routes[index];
    return route && SUBJECT_ROUTE_NAMES.includes(route.name) ? route.params : undefined;
  });
}
