import type { ReactNode } from 'react';
import { Tag } from '../../ui/Tag';
import type { Tone } from '../../ui/theme';
import { getDisplayStatus, type DisplayStatus, type StatusFields } from './displayStatus';
import { t } from './words';

const statusTones: Record<DisplayStatus, Tone> = {
  pending_payment: 'warning',
  confirmed: 'accent',
  baking: 'accent',
  ready: 'accent',
  picked_up: 'accent',
  delivered: 'success',
  collected: 'success',
  cancelled: 'neutral',
  refunded: 'neutral',
};

export function OrderStatusTag({ order }: { order: StatusFields }): ReactNode {
  const status = getDisplayStatus(order);
  return <Tag label={t(`status.${status}`)} tone={statusTones[status]} />;
}
