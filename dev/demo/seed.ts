import { createServer } from '../../server/src/server';
import { defaultSettings, type Settings } from '../../server/src/settings';
import { createAdjustableClock } from '../adjustableClock';
import type { StandIns } from '../stand-ins';
import { createBaker, createUser } from './accounts';
import { demoBakery, nearbyBakeries, otherCityBakeries } from './bakeries';
import { getDeliveryWindow } from './chats';
import type { DemoContext } from './context';
import { createPendingActivity, createRecentOrders } from './currentActivity';
import { createPastOrder, recordDemoPayout, saveDemoPayoutDestination } from './history';

const COMPETITOR_COUNT = 2;

/** Runs in chronological order. No account may idle for 60 days, which would end its session. */
async function createDemoData(context: DemoContext): Promise<void> {
  context.clock.set(getDeliveryWindow(-140));
  const baker = await createBaker(context, demoBakery, 0);
  const rider = await createUser(context, 'delivery', 'Sample Rider');
  const reviewer = await createUser(context, 'customer', 'Sample Reviewer', 'reviewer@example.com');
  await rider.joinBaker({ code: (await baker.createLinkCode()).code });
  await saveDemoPayoutDestination(context, baker);
  for (const daysAgo of [128, 101, 93, 70, 44]) {
    await createPastOrder(context, { customer: reviewer, baker, rider, daysAgo });
  }
  await recordDemoPayout(context);

  const otherBakers = await Promise.all(
    [...nearbyBakeries, ...otherCityBakeries].map((bakery, index) =>
      createBaker(context, bakery, index + 1),
    ),
  );
  for (const firstDaysAgo of [31, 17]) {
    await createPastOrder(context, { customer: reviewer, baker, rider, daysAgo: firstDaysAgo + 1 });
    for (const [index, otherBaker] of otherBakers.entries()) {
      await createPastOrder(context, {
        customer: reviewer,
        baker: otherBaker,
        daysAgo: firstDaysAgo - index,
      });
    }
  }

  const customer = await createUser(context, 'customer', 'Sample Customer');
  const accounts = { customer, baker, rider };
  await createRecentOrders(context, accounts);
  await Promise.all(Object.values(accounts).map((user) => user.markNotificationsRead({})));

  context.clock.set(Date.now());
  await createPendingActivity(accounts, otherBakers.slice(0, COMPETITOR_COUNT));
}

/** Fills the empty database at `databaseUrl` through the API of a temporary server. */
export async function seedDemoData(databaseUrl: string, standIns: StandIns): Promise<void> {
  const clock = createAdjustableClock();
  const settings: Settings = {
    ...defaultSettings,
    databaseUrl,
    publicUrl: 'http://127.0.0.1',
    secretKey: 'a key for seeding only',
    logLevel: 'warn',
  };
  // No mailer, so that past orders don't fill the mailbox.
  const providers = { ...standIns.providers, mailer: undefined };
  const server = await createServer({ settings, providers, clock });
  try {
    const serverUrl = await server.http.listen({ host: '127.0.0.1', port: 0 });
    await createDemoData({
      serverUrl,
      clock,
      services: server.services,
      payments: standIns.payments,
    });
  } finally {
    await server.close();
  }
}
