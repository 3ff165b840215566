import { useState, type ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { newId } from '../../platform/ids';
import { ActionButton } from '../../ui/ActionButton';
import { Button, ButtonRow } from '../../ui/Button';
import { useOrderPayment } from '../payments/queries';
import { RefundSheet } from '../payments/RefundSheet';
import { AddEntryButton } from './AddEntryButton';
import { resolveComplaint } from './queries';
import { t } from './words';

function RefundButton({ orderId }: { orderId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const refundableMinor = useOrderPayment(orderId).data?.capture?.refundableMinor;
  if (!refundableMinor) return null;
  return (
    <>
      <Button kind="secondary" label={t('refund')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <RefundSheet
          orderId={orderId}
          refundableMinor={refundableMinor}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ResolveButton({ complaintId }: { complaintId: string }): ReactNode {
  return (
    <ActionButton
      needsConnection
      kind="secondary"
      label={t('resolve')}
      confirmation={{
        title: t('resolve.title'),
        body: t('resolve.body'),
        confirmLabel: t('resolve.confirm'),
      }}
      action={() => resolveComplaint({ id: complaintId })}
    />
  );
}

export function ComplaintActions({
  complaintId,
  orderId,
}: {
  complaintId: string;
  orderId: string;
}): ReactNode {
  const isBaker = useUser().role === 'baker';
  // The idempotency key of the next entry. As a React key, it also resets the sent draft.
  const [entryId, setEntryId] = useState(newId);
  return (
    <ButtonRow>
      {isBaker ? <RefundButton orderId={orderId} /> : <ResolveButton complaintId={complaintId} />}
      <AddEntryButton
        key={entryId}
        complaintId={complaintId}
        entryId={entryId}
        label={t(isBaker ? 'entry.add.baker' : 'entry.add.customer')}
        onSent={() => setEntryId(newId())}
      />
    </ButtonRow>
  );
}
