import { randomUUID } from 'node:crypto';
import { sampleCake } from '../journey';
import { bandra, type Person } from '../people';
import { uploadSmallPhoto } from '../pictures';
import { runGeneration } from '../previews';
import { marks } from './marks';

export const markedLocality = { ...bandra, name: marks.customer.text, lat: marks.customer.lat };

async function createMarkedDesign(customer: Person, baker: Person) {
  const { text } = marks.customer;
  const portfolio = await customer.listPortfolio({ bakerId: baker.id });
  const { id } = await customer.saveDesign({
    ...sampleCake,
    id: randomUUID(),
    shape: 'custom',
    customShape: text,
    flavor: text,
    theme: text,
    message: text,
    notes: text,
    allergens: ['sesame'],
    referencePhotoIds: [await uploadSmallPhoto(customer), portfolio.items[0].image.id],
  });
  await runGeneration(customer, id);
  return id;
}

export async function createMarkedChat(customer: Person, baker: Person) {
  const designId = await createMarkedDesign(customer, baker);
  const { id: conversationId } = await customer.openConversation({ bakerId: baker.id, designId });
  const sendMessage = (sender: Person, content) =>
    sender.sendMessage({ conversationId, id: randomUUID(), ...content });

  for (const [role, sender] of Object.entries({ customer, baker })) {
    await sendMessage(sender, { type: 'text', body: marks[role].text });
    await sendMessage(sender, { type: 'image', imageId: await uploadSmallPhoto(sender) });
  }
  const { design } = await sendMessage(customer, {
    type: 'design',
    designId,
    requestedLocality: markedLocality,
  });
  return { conversationId, copy: design };
}
