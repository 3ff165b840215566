import {
  blankCake,
  displayName,
  type Cake,
  type Image,
  type OutsideOrder,
  type VegMark,
} from '@cake-market/contract';
import { t as orderWords } from '../orders/words';
import { isMarketOrder, type DayEntry, type MarketOrder } from './dayEntries';
import { t } from './words';

/** The fields of a bake sheet row, for either kind of order. */
export interface BakeSheetItem {
  deliveryAt: string;
  reference: string;
  customerName: string;
  deliveryLabel: string;
  cake: Cake;
  weightKg: number | null;
  quoteDescription: string;
  vegMark: VegMark | null;
  /** An outside order has no design, so it has a photo or no picture. */
  picture: Image | 'sketch' | null;
  referencePhotos: Image[];
}

function formatDelivery({ isCollection, rider }: MarketOrder): string {
  if (isCollection) return orderWords('card.collection');
  return rider ? t('sheet.rider', { name: displayName(rider.name) }) : orderWords('card.noRider');
}

function toMarketItem(order: MarketOrder): BakeSheetItem {
  const { design } = order;
  return {
    ...order,
    reference: t('sheet.orderNumber', { number: order.number }),
    customerName: displayName(order.customer.name),
    deliveryLabel: formatDelivery(order),
    cake: design?.cake ?? blankCake,
    picture: design && (design.preview ?? 'sketch'),
    referencePhotos: design?.referencePhotos ?? [],
  };
}

function toOutsideItem(order: OutsideOrder): BakeSheetItem {
  return {
    ...order,
    reference: t('outside.title'),
    deliveryLabel: '',
    cake: { ...blankCake, ...order },
    quoteDescription: '',
    picture: order.image,
    referencePhotos: [],
  };
}

export function toBakeSheetItem(entry: DayEntry): BakeSheetItem {
  return isMarketOrder(entry) ? toMarketItem(entry) : toOutsideItem(entry);
}
