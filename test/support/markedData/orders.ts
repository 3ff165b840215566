import { payOrder } from '../journey';
import { uploadSmallPhoto } from '../pictures';
import { markedLocality } from './chat';
import { marks, type MarkedOrder } from './marks';

const sharedMark = `${marks.baker.text} for ${marks.customer.text}`;

export async function confirmMarkedOrder({ customer, baker, rider, orderId }: MarkedOrder) {
  const { text, phone } = marks.customer;
  await customer.setOrderAddress({
    id: orderId,
    building: text,
    street: text,
    landmark: text,
    locality: markedLocality,
    recipientName: text,
    recipientPhone: phone,
  });
  await payOrder(customer, orderId);
  await baker.assignRider({ orderId, riderId: rider.id });
  await baker.setHandlingNotes({ orderId, instructions: [], note: sharedMark });
}

export async function deliverMarkedOrder({ customer, baker, rider, orderId: id }: MarkedOrder) {
  await baker.moveOrder({ id, status: 'baking' });
  await baker.moveOrder({ id, status: 'ready' });
  await baker.setOrderPhoto({ id, imageId: await uploadSmallPhoto(baker) });
  await rider.moveOrder({ id, status: 'picked_up' });
  await rider.moveOrder({ id, status: 'delivered' });
  await rider.setOrderPhoto({ id, imageId: await uploadSmallPhoto(rider) });
  const review = await customer.reviewOrder({
    orderId: id,
    rating: 4,
    text: marks.customer.text,
    imageId: await uploadSmallPhoto(customer),
  });
  await baker.replyToReview({ id: review.id, reply: sharedMark });
}
