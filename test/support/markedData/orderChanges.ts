import { proposeChange } from '../orderChanges';
import { markedLocality } from './chat';
import { marks, type MarkedOrder } from './marks';

export async function addMarkedOrderChanges({ customer, baker, orderId }: MarkedOrder) {
  const text = `New ${marks.customer.text}`;
  const acceptedChange = await proposeChange(customer, orderId, {
    message: text,
    address: { building: text, street: text, landmark: text, locality: markedLocality },
    recipient: { recipientName: text, recipientPhone: marks.customer.phone },
  });
  await baker.resolveOrderChange({ ...acceptedChange, status: 'accepted' });

  const declinedChange = await proposeChange(baker, orderId, { message: marks.baker.text });
  await customer.resolveOrderChange({ ...declinedChange, status: 'declined' });
}
