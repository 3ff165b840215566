import { supportEndpoints } from '@cake-market/contract';
import { useOptionalUser } from '../../platform/currentUser';

/** False for visitors and riders, who can open a baker's profile but not the report screen. */
export function useCanReport(): boolean {
  const user = useOptionalUser();
  return supportEndpoints.createReport.access.some((role) => role === user?.role);
}
