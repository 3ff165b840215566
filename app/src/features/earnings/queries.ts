import { businessDay, type Earnings, type EarningsEntry } from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { exportFile } from '../../platform/exportFile';
import { withRefetch } from '../../platform/mutations';
import { useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';

export function useEarnings(): UseQueryResult<Earnings> {
  return useLiveQuery({ queryKey: ['earnings', 'summary'], queryFn: () => api.getEarnings() });
}

export function useEarningsEntries(): PagedQuery<EarningsEntry> {
  return usePagedQuery(['earnings', 'entries'], api.listEarningsEntries);
}

export const savePayoutDestination = withRefetch([['earnings']], api.savePayoutDestination);

export async function exportStatement(): Promise<void> {
  const { csv } = await api.getEarningsStatement();
  const fileName = `cake-market-statement-${businessDay(Date.now())}.csv`;
  await exportFile({ fileName, mimeType: 'text/csv', content: csv });
}
