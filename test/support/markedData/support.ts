import { randomUUID } from 'node:crypto';
import type { Market } from '../market';
import { runOperator } from '../operator';
import { uploadSmallPhoto } from '../pictures';
import { marks, type MarkedOrder } from './marks';

const bothMarks = `${marks.customer.text} and ${marks.baker.text}`;

async function addMarkedComplaint(market: Market, { customer, baker, orderId }: MarkedOrder) {
  const createEntry = async (author) => ({
    id: randomUUID(),
    body: bothMarks,
    imageIds: [await uploadSmallPhoto(author)],
  });
  const { id, number } = await customer.createComplaint({
    orderId,
    category: 'other',
    ...(await createEntry(customer)),
  });
  await baker.addComplaintEntry({ complaintId: id, ...(await createEntry(baker)) });
  await runOperator(market, 'complaints', 'settle', number, bothMarks);
}

async function addMarkedReports({ customer, baker, conversationId }: MarkedOrder) {
  const { items: messages } = await customer.listMessages({ conversationId });
  const details = { reason: 'other', note: bothMarks } as const;
  for (const { id, senderId } of messages) {
    const reporter = senderId === baker.id ? customer : baker;
    await reporter.createReport({ subjectType: 'message', subjectId: id, ...details });
  }
  await customer.createReport({ subjectType: 'profile', subjectId: baker.id, ...details });
  await baker.createReport({ subjectType: 'profile', subjectId: customer.id, ...details });
}

export async function addMarkedSupportData(market: Market, order: MarkedOrder) {
  await addMarkedComplaint(market, order);
  await addMarkedReports(order);
  await order.customer.blockUser({ userId: order.baker.id });
}
