import { seedDemoData } from '../../../dev/demo/seed';
import type { PushSender } from '../../../server/src/providers';
import { startMarket } from '../../support/market';
import { createScreenCases } from './screenCases';

// Without a push provider, the app hides its notification permission controls.
const push: PushSender = {
  send: async (messages) => messages.map(() => ({ outcome: 'sent' })),
  readReceipts: async () => ({}),
};

const market = await startMarket({ providers: { push }, seed: seedDemoData });
process.send({ url: market.url, screenCases: await createScreenCases(market) });
process.once('disconnect', () => void market.close());
