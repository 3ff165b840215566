import {
  formatRupees,
  MAX_CANCEL_REASON_LENGTH,
  orderEndpoints,
  type Order,
} from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Button } from '../../ui/Button';
import { Field, SubmitButton } from '../../ui/Form';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useForm } from '../../ui/useForm';
import { useOrderPayment } from '../payments/queries';
import { transitionOrder } from './queries';
import { t } from './words';

/** Cancels a confirmed order. An unpaid order is cancelled at checkout instead. */
export function CancelOrderButton({ order }: { order: Order }): ReactNode {
  const isBaker = useUser().role === 'baker';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const form = useForm(
    orderEndpoints.moveOrder.input,
    { status: 'cancelled', reason: '' },
    (request) => transitionOrder({ id: order.id, ...request }).then(closeSheet),
  );
  const canCancel = order.status === 'confirmed' && order.transitions.includes('cancelled');
  const refundableMinor = useOrderPayment(order.id).data?.capture?.refundableMinor;
  const amount = formatRupees(refundableMinor ?? order.totalMinor ?? 0);

  return (
    <>
      {canCancel && (
        <Stack gap="sm">
          <Button
            kind="danger"
            label={t('cancel')}
            needsConnection
            onPress={() => setIsSheetOpen(true)}
          />
          {!isBaker && (
            <Text variant="small" color="muted" center>
              {t('cancel.terms', { amount })}
            </Text>
          )}
        </Stack>
      )}
      {/* Independent of canCancel, so that it shows the error if baking starts first. */}
      {isSheetOpen && (
        <Sheet
          title={t('cancel.title')}
          onClose={closeSheet}
          footer={
            <>
              <SubmitButton form={form} kind="danger" label={t('cancel.confirm')} />
              <Button kind="quiet" label={t('cancel.dismiss')} onPress={closeSheet} />
            </>
          }
        >
          <Text color="muted">{t(isBaker ? 'cancel.baker' : 'cancel.customer', { amount })}</Text>
          {isBaker && (
            <Field
              form={form}
              name="reason"
              label={t('cancel.reason')}
              limit={MAX_CANCEL_REASON_LENGTH}
              multiline
            />
          )}
        </Sheet>
      )}
    </>
  );
}
