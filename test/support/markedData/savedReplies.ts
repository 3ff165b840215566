import { randomUUID } from 'node:crypto';
import { marks, type MarkedOrder } from './marks';

export async function addMarkedSavedReply({ baker }: MarkedOrder) {
  await baker.setSavedReply({ id: randomUUID(), body: marks.baker.text });
}
