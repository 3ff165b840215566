import type { ComparedRequest, Hint, Quote } from '@cake-market/contract';
import {
  keepPreviousData,
  skipToken,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../platform/api';
import { withRefetch } from '../../platform/mutations';
import { queryClient, useLiveQuery } from '../../platform/queries';

export function useQuote(id: string | null): UseQueryResult<Quote> {
  return useLiveQuery({
    queryKey: ['quotes', id],
    queryFn: id ? () => api.getQuote({ id }) : skipToken,
    // Keeps the quote form mounted when sending changes the conversation's latest quote id.
    placeholderData: keepPreviousData,
  });
}

const getComparisonKey = (designId: string): QueryKey => ['conversations', 'comparison', designId];

export function useComparedRequests(designId: string): UseQueryResult<ComparedRequest[]> {
  return useLiveQuery({
    queryKey: getComparisonKey(designId),
    queryFn: async () => (await api.listComparedRequests({ designId })).items,
    staleTime: 0,
  });
}

export function isInComparison(designId: string, conversationId: string | null): boolean {
  const requests = queryClient.getQueryData<ComparedRequest[]>(getComparisonKey(designId)) ?? [];
  return requests.some(({ conversation }) => conversation.id === conversationId);
}

const chatQueryKeys: Hint[] = [['quotes'], ['messages'], ['conversations']];

export const sendQuote = withRefetch(chatQueryKeys, api.sendQuote);
export const declineQuote = withRefetch(chatQueryKeys, api.declineQuote);
export const rejectRequest = withRefetch(chatQueryKeys, api.rejectRequest);
export const requestFreshQuote = withRefetch(chatQueryKeys, api.requestFreshQuote);
export const withdrawQuote = withRefetch([['quotes']], api.withdrawQuote);
export const acceptQuote = withRefetch([['quotes'], ['orders'], ['designs']], api.acceptQuote);
