import type { DayOrders, OutsideOrder } from '@cake-market/contract';

export type MarketOrder = DayOrders['orders'][number];
export type DayEntry = MarketOrder | OutsideOrder;

export function isMarketOrder(entry: DayEntry): entry is MarketOrder {
  return 'number' in entry;
}

export function mergeByDueTime({ orders, outsideOrders }: DayOrders): DayEntry[] {
  return [...orders, ...outsideOrders].sort(
    (a, b) => Date.parse(a.deliveryAt) - Date.parse(b.deliveryAt),
  );
}
