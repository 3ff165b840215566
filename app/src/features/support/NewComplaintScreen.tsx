import { complaintCategories, NewComplaint, supportLimits } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { newId } from '../../platform/ids';
import type { ScreenProps } from '../../platform/routes';
import { ChipField } from '../../ui/ChipField';
import { Field, FormScreen, SubmitButton } from '../../ui/Form';
import { useForm } from '../../ui/useForm';
import { AttachmentsField, useAttachments } from './AttachmentsField';
import { createComplaint } from './queries';
import { t } from './words';

export function NewComplaintScreen({ route, navigation }: ScreenProps<'NewComplaint'>): ReactNode {
  const { orderId } = route.params;
  // One id per screen, so resubmitting after a lost response creates one complaint.
  const [id] = useState(newId);
  const attachments = useAttachments();
  const form = useForm(NewComplaint, { body: '' }, async (complaint) => {
    await createComplaint({ ...complaint, orderId, id, imageIds: attachments.imageIds });
    navigation.popTo('Complaints', { orderId });
  });

  return (
    <FormScreen
      form={form}
      title={t('complaint.new')}
      footer={
        <SubmitButton
          form={form}
          label={t('complaint.submit')}
          disabled={attachments.isUploading}
        />
      }
    >
      <ChipField
        form={form}
        name="category"
        label={t('complaint.category')}
        options={complaintCategories}
        getLabel={(category) => t(`category.${category}`)}
      />
      <Field
        form={form}
        name="body"
        label={t('complaint.description')}
        hint={t('complaint.audience')}
        limit={supportLimits.textLength}
        multiline
      />
      <AttachmentsField attachments={attachments} />
    </FormScreen>
  );
}
