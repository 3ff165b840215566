import { businessDay } from '@cake-market/contract';
import { windowIn } from '../journey';
import type { Market } from '../market';
import { uploadSmallPhoto } from '../pictures';
import { saveSampleOutsideOrder } from '../schedule';
import { marks, type MarkedOrder } from './marks';

export async function addMarkedScheduleData(market: Market, { baker }: MarkedOrder) {
  const { text } = marks.baker;
  await baker.saveScheduleSettings({ dailyCapacity: 20 });
  await baker.setDayClosed({ day: businessDay(windowIn(market, 1)), isClosed: true });
  await saveSampleOutsideOrder(baker, {
    deliveryAt: windowIn(market, 2),
    customerName: text,
    flavor: text,
    message: text,
    notes: text,
    imageId: await uploadSmallPhoto(baker),
  });
}
