import type { ComparedRequest, Hint, Quote } from '@cake-market/contract';
import {
  keepPreviousData,
  skipToken,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../platform/api';
import { changing, queryClient, useLiveQuery } from '../../platform/queries';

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

const chatHints: Hint[] = [['quotes'], ['messages'], ['conversations']];

export const sendQuote = changing(chatHints, api.sendQuote);
export const declineQuote = changing(chatHints, api.declineQuote);
export const rejectRequest = changing(chatHints, api.rejectRequest);
export const requestFreshQuote = changing(chatHints, api.requestFreshQuote);
export const withdrawQuote = changing([['quotes']], api.withdrawQuote);
export const acceptQuote = changing([['quotes'], ['orders'], ['designs']], api.acceptQuote);
