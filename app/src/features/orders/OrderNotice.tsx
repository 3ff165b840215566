import { displayName, formatTime, type Order, type Role } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Notice } from '../../ui/Notice';
import { isAwaitingRider } from './isAwaitingRider';
import { useUrgency } from './urgency';
import { t } from './words';

function describeCancellation({ history, customer, baker }: Order, viewerRole: Role): string {
  const actor = history.find((entry) => entry.status === 'cancelled')?.by;
  if (actor === viewerRole) return t('cancelled.byViewer');
  if (actor === 'system') return t('cancelled.unpaid');
  return t('cancelled.by', { name: displayName(actor === 'baker' ? baker.name : customer.name) });
}

/** Explains a cancelled, late, unpaid or blocked order. */
export function OrderNotice({ order }: { order: Order }): ReactNode {
  const { role } = useUser();
  const isBaker = role === 'baker';
  const urgency = useUrgency(order);

  if (order.status === 'cancelled') {
    const description = describeCancellation(order, role);
    if (!order.cancelReason) return <Notice text={description} />;
    return <Notice title={description} text={order.cancelReason} />;
  }
  if (urgency === 'late') {
    const text = t(isBaker ? 'late.baker' : 'late.customer');
    return <Notice tone="danger" title={t('late.title')} text={text} />;
  }
  if (isBaker && order.paymentDeadline) {
    const deadline = formatTime(order.paymentDeadline);
    return <Notice tone="warning" text={t('unpaidWarning', { deadline })} />;
  }
  if (isAwaitingRider(order)) return <Notice tone="warning" text={t('assignPrompt')} />;
  return null;
}
