import {
  Refusal,
  type Message,
  type NewDesignMessage,
  type NewMessage,
  type Place,
} from '@cake-market/contract';
import { violates } from '../../platform/database/sql';
import type { Served } from '../../platform/http/route';
import type { Services, Tx } from '../../platform/services';
import { requireOpenForBusiness } from '../accounts/users';
import { createDesignCopy } from '../designs/copies';
import { isPaidToOtherBaker } from '../designs/paidOrder';
import { requireOwnImage } from '../media/images';
import { assertRequestAllowed } from '../schedule/assertions';
import { appendMessage } from './appendMessage';
import { requireConversation, resolveDesignConversation } from './conversations';
import { getSentMessage, isMessageStored, toMessage } from './messages';

interface Envelope {
  id: string;
  conversationId: string;
  senderId: string;
}

/** Rounds to about 1 km: `place` may be a device's exact position, which the baker must not see. */
function roundCoordinates(place: Place): Place {
  return { ...place, lat: Number(place.lat.toFixed(2)), lon: Number(place.lon.toFixed(2)) };
}

async function appendDesignMessage(tx: Tx, message: NewDesignMessage & Envelope): Promise<void> {
  const { senderId, designId, requestedDeliveryAt, requestedLocality } = message;
  const source = await requireConversation(tx, senderId, message.conversationId);
  await requireOpenForBusiness(tx, senderId, source.bakerId);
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

async function storeMessage(tx: Tx, message: NewMessage & Envelope): Promise<Served<Message>> {
  if (message.type === 'design') {
    await appendDesignMessage(tx, message);
    return getSentMessage(tx, message.senderId, message.id);
  }
  if (message.type === 'image') await requireOwnImage(tx, message.senderId, message.imageId);
  return toMessage(tx, { ...(await appendMessage(tx, message)), design: null });
}

/** Idempotent by `message.id`. A retry is detected after the insert fails, to keep first sends fast. */
export async function sendMessage(
  services: Services,
  message: NewMessage & Envelope,
): Promise<Served<Message>> {
  try {
    return await services.transact((tx) => storeMessage(tx, message));
  } catch (error) {
    const isRejected = error instanceof Refusal || violates(error, 'unique');
    if (!isRejected || !(await isMessageStored(services, message.id))) throw error;
    return getSentMessage(services, message.senderId, message.id);
  }
}
