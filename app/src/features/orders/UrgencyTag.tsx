import type { OrderSummary } from '@cake-market/contract';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/Tag';
import { useUrgency } from './urgency';
import { t } from './words';

const urgencyTones = { late: 'danger', due_soon: 'warning' } as const;

/** Renders nothing unless `order` is late or due soon. */
export function UrgencyTag({ order }: { order: OrderSummary }): ReactNode {
  const urgency = useUrgency(order);
  return (
    urgency && <Tag icon={Clock} tone={urgencyTones[urgency]} label={t(`urgency.${urgency}`)} />
  );
}
