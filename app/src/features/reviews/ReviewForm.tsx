import { MAX_REVIEW_LENGTH, reviewEndpoints } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { uploadPhoto, type Photo } from '../../platform/photos';
import { toast } from '../../platform/toast';
import { Card } from '../../ui/Card';
import { Field, SubmitButton } from '../../ui/Form';
import { PhotoInput } from '../../ui/PhotoInput';
import { Text } from '../../ui/Text';
import { useForm } from '../../ui/useForm';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { reviewOrder } from './queries';
import { StarInput } from './Stars';
import { t } from './words';

export function ReviewForm({ orderId }: { orderId: string }): ReactNode {
  const [photo, setPhoto] = useState<Photo | null>(null);
  const form = useForm(
    reviewEndpoints.reviewOrder.input,
    { rating: 0, text: '' },
    async (fields) => {
      const image = photo && (await uploadPhoto(photo));
      await reviewOrder({ ...fields, orderId, imageId: image?.id });
      toast.success(t('form.submitted'));
    },
  );
  useLeaveGuard(form);
  const { field: rating } = useController({ control: form.control, name: 'rating' });
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2} center>
        {t('form.title')}
      </Text>
      <StarInput rating={rating.value} onChange={rating.onChange} />
      {rating.value > 0 && (
        <>
          <Field
            form={form}
            name="text"
            label={t('form.text')}
            placeholder={t('form.placeholder')}
            hint={t('form.hint')}
            limit={MAX_REVIEW_LENGTH}
            multiline
            optional
          />
          <PhotoInput
            value={photo}
            labels={{
              photo: t('form.photo'),
              add: t('form.addPhoto'),
              remove: t('form.removePhoto'),
            }}
            onPick={setPhoto}
            onRemove={() => setPhoto(null)}
          />
          <SubmitButton form={form} label={t('form.submit')} />
        </>
      )}
    </Card>
  );
}
