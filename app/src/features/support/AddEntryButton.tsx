import { NewComplaintEntry, supportLimits } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Form';
import { FormSheet, useSheetForm } from '../../ui/FormSheet';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { AttachmentsField, useAttachments } from './AttachmentsField';
import { addComplaintEntry } from './queries';
import { t } from './words';

interface AddEntryButtonProps {
  complaintId: string;
  entryId: string;
  label: string;
  onSent: () => void;
}

export function AddEntryButton({
  complaintId,
  entryId,
  label,
  onSent,
}: AddEntryButtonProps): ReactNode {
  const attachments = useAttachments();
  const form = useSheetForm(NewComplaintEntry, { body: '' }, async ({ body }) => {
    await addComplaintEntry({ complaintId, id: entryId, body, imageIds: attachments.imageIds });
    onSent();
  });
  useLeaveGuard(form);
  return (
    <>
      <Button label={label} onPress={form.openSheet} />
      <FormSheet
        form={form}
        title={label}
        submitButton={{ label: t('entry.submit'), disabled: attachments.isUploading }}
      >
        <Field
          form={form}
          name="body"
          label={t('entry.label')}
          limit={supportLimits.textLength}
          multiline
        />
        <AttachmentsField attachments={attachments} />
      </FormSheet>
    </>
  );
}
