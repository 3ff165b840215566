import { NewComplaintEntry, supportLimits } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { newId } from '../../platform/ids';
import { useAction } from '../../platform/queries';
import { Button, ButtonRow } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Field, SubmitButton } from '../../ui/Form';
import { Sheet } from '../../ui/Sheet';
import { useForm } from '../../ui/useForm';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { useOrderPayment } from '../payments/queries';
import { RefundSheet } from '../payments/RefundSheet';
import { AttachmentsField, useAttachments } from './ComplaintPhotos';
import { addComplaintEntry, resolveComplaint } from './queries';
import { t } from './words';

interface AddEntryButtonProps {
  complaintId: string;
  entryId: string;
  label: string;
  onSent: () => void;
}

/** The form state is outside the sheet, so closing the sheet keeps the draft. */
function AddEntryButton({ complaintId, entryId, label, onSent }: AddEntryButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const attachments = useAttachments();
  const form = useForm(NewComplaintEntry, { body: '' }, async ({ body }) => {
    const imageIds = attachments.images.map((image) => image.id);
    await addComplaintEntry({ complaintId, id: entryId, body, imageIds });
    onSent();
  });
  useLeaveGuard(form);
  return (
    <>
      <Button label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={
            <SubmitButton
              form={form}
              label={t('entry.submit')}
              disabled={attachments.isUploading}
            />
          }
        >
          <Field
            form={form}
            name="body"
            label={t('entry.label')}
            limit={supportLimits.textLength}
            multiline
          />
          <AttachmentsField attachments={attachments} />
        </Sheet>
      )}
    </>
  );
}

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
  const resolution = useAction(resolveComplaint);

  async function confirmAndResolve(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('resolve.title'),
      body: t('resolve.body'),
      confirmLabel: t('resolve.confirm'),
    });
    if (isConfirmed) resolution.mutate({ id: complaintId });
  }

  return (
    <Button
      needsConnection
      kind="secondary"
      label={t('resolve')}
      busy={resolution.isPending}
      onPress={confirmAndResolve}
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
