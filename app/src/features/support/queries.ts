import { displayName, type Complaint, type Party } from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { withRefetch } from '../../platform/mutations';
import { useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';
import { toast } from '../../platform/toast';
import { t } from './words';

export function useComplaints(orderId: string): UseQueryResult<{ items: Complaint[] }> {
  return useLiveQuery({
    queryKey: ['orders', orderId, 'complaints'],
    queryFn: () => api.listComplaints({ orderId }),
  });
}

export const createComplaint = withRefetch([['orders']], api.createComplaint);
export const addComplaintEntry = withRefetch([['orders']], api.addComplaintEntry);
export const resolveComplaint = withRefetch([['orders']], api.resolveComplaint);

export function useBlockedUsers(): PagedQuery<Party> {
  return usePagedQuery(['blocks', 'list'], api.listBlockedUsers);
}

export function useBlock(userId: string): UseQueryResult<{ isBlocked: boolean }> {
  return useLiveQuery({ queryKey: ['blocks', userId], queryFn: () => api.getBlock({ userId }) });
}

export const setBlocked = withRefetch(
  [['blocks'], ['conversations'], ['bakers']],
  async ({ user, isBlocked }: { user: Party; isBlocked: boolean }): Promise<void> => {
    const input = { userId: user.id };
    await (isBlocked ? api.blockUser(input) : api.unblockUser(input));
    toast.success(t(isBlocked ? 'block.done' : 'unblock.done', { name: displayName(user.name) }));
  },
);
