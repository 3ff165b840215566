import { atBusinessHour, businessDay } from '@cake-market/contract';
import { windowIn } from '../journey';
import type { Market } from '../market';
import { newBaker } from '../people';
import { uploadSmallPhoto } from '../pictures';
import { saveSampleOutsideOrder } from '../schedule';
import { PRIVATE_TEXT, type EndpointCases, type Fixture } from './fixture';

const getSampleDay = (market: Market) => businessDay(windowIn(market, 20));

function createOutsideOrder({ market, baker }: Fixture) {
  const deliveryAt = atBusinessHour(getSampleDay(market), 16).toISOString();
  return saveSampleOutsideOrder(baker, { deliveryAt, customerName: PRIVATE_TEXT });
}

export const scheduleCases = {
  getAvailability: {
    async build(fixture) {
      await createOutsideOrder(fixture);
      return [fixture.market.visitor, { bakerId: fixture.baker.id }];
    },
  },
  getSchedule: {
    async build(fixture) {
      await createOutsideOrder(fixture);
      return [fixture.baker, { fromDay: getSampleDay(fixture.market) }];
    },
  },
  saveScheduleSettings: { build: async ({ market }) => [await newBaker(market), { daysOff: [1] }] },
  setDayClosed: {
    build: async ({ market, baker }) => [baker, { day: getSampleDay(market), isClosed: true }],
  },
  getOutsideOrder: {
    build: async (fixture) => [fixture.baker, { id: (await createOutsideOrder(fixture)).id }],
  },
  saveOutsideOrder: {
    async build(fixture) {
      const imageId = await uploadSmallPhoto(fixture.baker);
      return [fixture.baker, { ...(await createOutsideOrder(fixture)), imageId }];
    },
  },
  deleteOutsideOrder: {
    build: async (fixture) => [fixture.baker, { id: (await createOutsideOrder(fixture)).id }],
    readOwnerState: ({ baker }, { id }) => baker.getOutsideOrder({ id }),
  },
  listDayOrders: {
    async build(fixture) {
      const { deliveryAt } = await fixture.baker.getOrder({
        id: await fixture.createOrder('confirmed'),
      });
      await saveSampleOutsideOrder(fixture.baker, { deliveryAt });
      return [fixture.baker, { day: businessDay(deliveryAt) }];
    },
  },
} satisfies EndpointCases;
