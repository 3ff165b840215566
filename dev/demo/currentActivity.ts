import {
  atBusinessHour,
  businessDay,
  businessHour,
  DAY,
  HOUR,
  later,
  type Design,
  type OrderStatus,
} from '@cake-market/contract';
import { waitForGeneration } from '../waitForGeneration';
import type { DemoBaker, DemoUser } from './accounts';
import { createOpenQuote, getDeliveryWindow, requestQuote, saveSampleDesign } from './chats';
import type { DemoContext } from './context';
import { advanceOrder, createPaidOrder, createUnpaidOrder } from './orders';

/** The accounts that `npm run dev` prints. */
interface DemoAccounts {
  customer: DemoUser;
  baker: DemoBaker;
  rider: DemoUser;
}

function getWindowAfterHours(hourCount: number): Date {
  const moment = later(Date.now(), hourCount * HOUR);
  return atBusinessHour(businessDay(moment), businessHour(moment));
}

const paidOrders: { status: OrderStatus; deliveryAt: Date; cakeIndex: number }[] = [
  { status: 'cancelled', deliveryAt: getDeliveryWindow(4), cakeIndex: 9 },
  { status: 'delivered', deliveryAt: getWindowAfterHours(-1), cakeIndex: 7 },
  { status: 'picked_up', deliveryAt: getWindowAfterHours(1), cakeIndex: 1 },
  { status: 'ready', deliveryAt: getWindowAfterHours(3), cakeIndex: 2 },
  { status: 'baking', deliveryAt: getDeliveryWindow(1), cakeIndex: 3 },
  { status: 'confirmed', deliveryAt: getDeliveryWindow(3), cakeIndex: 5 },
];

async function saveDesignWithPreviews(customer: DemoUser, cakeIndex: number): Promise<Design> {
  const { id } = await saveSampleDesign(customer, cakeIndex);
  await customer.generatePreviews({ id });
  return waitForGeneration(customer, id);
}

/** Creates one order in each status that follows payment. */
export async function createRecentOrders(
  context: DemoContext,
  accounts: DemoAccounts,
): Promise<void> {
  const { customer, baker } = accounts;
  for (const { status, deliveryAt, cakeIndex } of paidOrders) {
    context.clock.set(later(Date.now(), -2 * DAY));
    const order = await createPaidOrder(context, {
      ...accounts,
      design: await saveSampleDesign(customer, cakeIndex),
      locality: baker.locality,
      deliveryAt,
    });
    context.clock.set(later(Date.now(), -2 * HOUR));
    if (status === 'cancelled') await customer.moveOrder({ id: order.id, status });
    else await advanceOrder(context, order, status);
  }
}

/** Creates an unpaid order, an unanswered request, and competing open quotes for one design. */
export async function createPendingActivity(
  { customer, baker }: DemoAccounts,
  competitors: DemoBaker[],
): Promise<void> {
  const request = { customer, baker, locality: baker.locality, deliveryAt: getDeliveryWindow(7) };
  await createUnpaidOrder({ ...request, design: await saveSampleDesign(customer, 8) });
  await requestQuote({
    ...request,
    design: await saveDesignWithPreviews(customer, 4),
    deliveryAt: getDeliveryWindow(21),
  });
  const design = await saveDesignWithPreviews(customer, 0);
  for (const quotingBaker of [baker, ...competitors]) {
    await createOpenQuote({ ...request, design, baker: quotingBaker });
  }
}
