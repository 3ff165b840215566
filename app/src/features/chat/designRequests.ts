import type { NewDesignMessage } from '@cake-market/contract';
import { store } from '../../platform/currentUser';
import type { DesignView } from '../designs/designView';
import { selectedDesignIdAtom } from '../designs/selection';
import { enqueueMessage } from './messageOutbox';
import { openConversation } from './queries';

export type RequestDetails = Omit<NewDesignMessage, 'type' | 'designId'>;

/** A draft may not be on the server yet. The general conversation adopts it on delivery. */
export function openDesignConversation(bakerId: string, design: DesignView): Promise<string> {
  return openConversation(bakerId, design.status === 'draft' ? undefined : design.id);
}

export function enqueueDesignRequest(
  conversationId: string,
  { id: designId, cake, preview }: DesignView,
  details: RequestDetails,
): void {
  enqueueMessage(conversationId, {
    ...details,
    type: 'design',
    designId,
    design: { cake, preview },
  });
  store.set(selectedDesignIdAtom, designId);
}
