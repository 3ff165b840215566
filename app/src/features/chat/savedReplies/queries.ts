import type { SavedReply } from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../../platform/api';
import { withRefetch } from '../../../platform/mutations';
import { useLiveQuery } from '../../../platform/queries';

export function useSavedReplies(): UseQueryResult<SavedReply[]> {
  return useLiveQuery({
    queryKey: ['savedReplies'],
    queryFn: async () => (await api.listSavedReplies()).items,
    refetchInterval: false,
  });
}

export const setSavedReply = withRefetch([['savedReplies']], api.setSavedReply);
export const deleteSavedReply = withRefetch([['savedReplies']], api.deleteSavedReply);
