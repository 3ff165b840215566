import type { OrderSummary } from '@cake-market/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Tag } from '../../../ui/Tag';
import { t } from './words';

/** Renders nothing unless a proposal awaits the viewer's answer. */
export function OpenChangeTag({ order }: { order: OrderSummary }): ReactNode {
  if (!order.actions.includes('answer_change')) return null;
  return <Tag icon={Pencil} tone="warning" label={t('open.tag')} />;
}
