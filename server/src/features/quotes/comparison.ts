import { MAX_COMPARED_REQUESTS, type ComparedRequest } from '@cake-market/contract';
import { sql } from 'kysely';
import type { Served } from '../../platform/http/route';
import type { Viewer } from '../../platform/http/viewer';
import type { Reader } from '../../platform/services';
import { summaryColumns, toBakerSummary } from '../bakers/columns';
import { listDesignConversations } from '../chat/inbox';
import { listQuotes } from './quotes';

/** Sorted by business name, so that a live update never reorders the columns. */
export async function listComparedRequests(
  reader: Reader,
  customer: Viewer,
  designId: string,
): Promise<Served<ComparedRequest>[]> {
  const conversations = await listDesignConversations(reader, customer, {
    designId,
    limit: MAX_COMPARED_REQUESTS,
  });
  const quoteIds = conversations.flatMap(({ latestQuoteId }) => latestQuoteId ?? []);
  const bakerIds = conversations.map(({ other }) => other.id);
  const quotes = await listQuotes(reader, customer.id, quoteIds);
  const bakerRows = await reader.db
    .selectFrom('bakers')
    .select(summaryColumns)
    .where('userId', '=', sql<string>`any(${bakerIds})`)
    .orderBy('businessName')
    .orderBy('userId')
    .execute();

  return bakerRows.map(toBakerSummary).flatMap((baker) => {
    const conversation = conversations.find(({ other }) => other.id === baker.id);
    if (!conversation) return [];
    const quote = quotes.find(({ id }) => id === conversation.latestQuoteId) ?? null;
    return { baker, conversation, quote };
  });
}
