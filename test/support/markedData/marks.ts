import type { Person } from '../people';

/** Values that identify one role's personal data anywhere in the database. */
export const marks = {
  customer: { text: 'customermark', phone: '+919811100011', lat: 19.0712345 },
  baker: { text: 'bakermark', phone: '+919822200022', lat: 19.0654321 },
  rider: { text: 'ridermark', phone: '+919833300033' },
};

/** Passed to each feature's step. The order is confirmed and assigned to the rider. */
export interface MarkedOrder {
  customer: Person;
  baker: Person;
  rider: Person;
  conversationId: string;
  orderId: string;
}
