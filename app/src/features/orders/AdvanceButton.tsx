import type { OrderStatus, OrderSummary } from '@cake-market/contract';
import { atom, useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useAction } from '../../platform/mutations';
import { Button, type ButtonProps } from '../../ui/Button';
import { transitionOrder } from './queries';
import { t } from './words';

const advanceStatuses = ['baking', 'ready', 'picked_up', 'delivered'] satisfies OrderStatus[];
type AdvanceStatus = (typeof advanceStatuses)[number];

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Shared by all instances: after a fast response, the second tap of a double tap would land on the
 * button for the next status, or on the next order's card.
 */
const isThrottledAtom = atom(false);

export function getAdvanceStatus({ transitions }: OrderSummary): AdvanceStatus | undefined {
  return advanceStatuses.find((status) => transitions.includes(status));
}

function getAdvanceLabel(order: OrderSummary, target: AdvanceStatus): string {
  const isHandoverByBaker = order.status === 'ready' && target === 'delivered';
  if (!isHandoverByBaker) return t(`advance.${target}`);
  return t(order.isCollection ? 'advance.collected' : 'advance.deliveredByBaker');
}

interface AdvanceButtonProps extends Pick<ButtonProps, 'kind' | 'small'> {
  order: OrderSummary;
}

/** Requests the viewer's next forward transition. Renders nothing when there is none. */
export function AdvanceButton({ order, ...props }: AdvanceButtonProps): ReactNode {
  const [isThrottled, setIsThrottled] = useAtom(isThrottledAtom);
  const transition = useAction(transitionOrder);
  const status = getAdvanceStatus(order);
  if (!status) return null;

  const advanceOrder = (): void => {
    setIsThrottled(true);
    setTimeout(() => setIsThrottled(false), DOUBLE_TAP_INTERVAL_MS);
    transition.mutate({ id: order.id, status });
  };

  return (
    <Button
      {...props}
      label={getAdvanceLabel(order, status)}
      needsConnection
      // A list recycles this component for other orders.
      busy={transition.isPending && transition.variables.id === order.id}
      disabled={isThrottled}
      onPress={advanceOrder}
    />
  );
}
