import type { Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/layout';
import { CakeDetails } from '../designs/CakeDetails';
import { formatOrderTitle } from './formatOrderTitle';

export function CakeSection({ order }: { order: Order }): ReactNode {
  if (!order.design) return null;
  return (
    <Section title={formatOrderTitle(order)}>
      <Card>
        <CakeDetails design={order.design} />
      </Card>
    </Section>
  );
}
