import {
  formatRupees,
  MAX_CANCEL_REASON_LENGTH,
  orderEndpoints,
  type Order,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Form';
import { FormSheet, useSheetForm } from '../../ui/FormSheet';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useOrderPayment } from '../payments/queries';
import { transitionOrder } from './queries';
import { t } from './words';

/** Cancels a confirmed order. An unpaid order is cancelled at checkout instead. */
export function CancelOrderButton({ order }: { order: Order }): ReactNode {
  const isBaker = useUser().role === 'baker';
  const form = useSheetForm(
    orderEndpoints.moveOrder.input,
    { status: 'cancelled', reason: '' },
    (request) => transitionOrder({ id: order.id, ...request }),
  );
  const canCancel = order.status === 'confirmed' && order.transitions.includes('cancelled');
  const refundableMinor = useOrderPayment(order.id).data?.capture?.refundableMinor;
  const amount = formatRupees(refundableMinor ?? order.totalMinor ?? 0);

  return (
    <>
      {canCancel && (
        <Stack gap="sm">
          <Button kind="danger" label={t('cancel')} needsConnection onPress={form.openSheet} />
          {!isBaker && (
            <Text variant="small" color="muted" center>
              {t('cancel.terms', { amount })}
            </Text>
          )}
        </Stack>
      )}
      {/* Independent of canCancel, so that it shows the error if baking starts first. */}
      <FormSheet
        form={form}
        title={t('cancel.title')}
        submitButton={{ kind: 'danger', label: t('cancel.confirm') }}
        dismissLabel={t('cancel.dismiss')}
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
      </FormSheet>
    </>
  );
}
