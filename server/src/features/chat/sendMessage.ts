import {
  notFound,
  Refusal,
  roundCoordinates,
  type Message,
  type NewDesignMessage,
  type NewMessage,
} from '@cake-market/contract';
import { violates } from '../../platform/database/sql';
import type { Served } from '../../platform/http/route';
import type { Services, Tx } from '../../platform/services';
import { assertNewBusinessAllowed } from '../accounts/newBusiness';
import { createDesignCopy } from '../designs/copies';
import { isPaidToOtherBaker } from '../designs/paidOrder';
import { requireOwnImage } from '../media/images';
import { assertRequestAllowed } from '../schedule/assertions';
import { appendMessage, publishMessage } from './appendMessage';
import { requireConversation, resolveDesignConversation } from './conversations';
import { findMessageEnvelope, getSentMessage, toMessage } from './messages';

interface Envelope {
  id: string;
  conversationId: string;
  senderId: string;
}

async function appendDesignMessage(tx: Tx, message: NewDesignMessage & Envelope): Promise<void> {
  const { senderId, designId, requestedDeliveryAt, requestedLocality } = message;
  const source = await requireConversation(tx, senderId, message.conversationId);
  await assertNewBusinessAllowed(tx, senderId, source.bakerId);
  await assertRequestAllowed(tx, source.bakerId, requestedDeliveryAt);
  const designCopyId = await createDesignCopy(tx, senderId, designId);
  if (await isPaidToOtherBaker(tx, designId, source.bakerId)) {
    throw new Refusal('design_already_ordered');
  }
  await appendMessage(tx, {
    ...message,
    designCopyId,
    conversationId: await resolveDesignConversation(tx, source, designId),
    requestedDeliveryAt: requestedDeliveryAt ? new Date(requestedDeliveryAt) : null,
    requestedLocality: requestedLocality ? roundCoordinates(requestedLocality) : null,
    requestStatus: 'pending',
  });
}

async function storeMessage(
  services: Services,
  message: NewMessage & Envelope,
): Promise<Served<Message>> {
  if (message.type === 'design') {
    return services.transact(async (tx) => {
      await appendDesignMessage(tx, message);
      return getSentMessage(tx, message.senderId, message.id);
    });
  }
  if (message.type === 'image') await requireOwnImage(services, message.senderId, message.imageId);
  // The write is a single statement, so it needs no transaction.
  return toMessage(services, { ...(await appendMessage(services, message)), design: null });
}

/** Idempotent by `message.id`. A retry is detected after the insert fails, to keep first sends fast. */
export async function sendMessage(
  services: Services,
  message: NewMessage & Envelope,
): Promise<Served<Message>> {
  try {
    return await storeMessage(services, message);
  } catch (error) {
    // The sweep deleted the unused image after `requireOwnImage` saw it.
    if (violates(error, 'foreignKey')) throw notFound();
    const isRejected = error instanceof Refusal || violates(error, 'unique');
    const envelope = isRejected && (await findMessageEnvelope(services, message.id));
    if (!envelope) throw error;
    const sentMessage = await getSentMessage(services, message.senderId, message.id);
    // The first attempt may have failed between its commit and its hints.
    publishMessage(services, envelope);
    return sentMessage;
  }
}
