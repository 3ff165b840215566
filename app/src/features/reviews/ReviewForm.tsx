import { MAX_REVIEW_LENGTH, reviewEndpoints } from '@cake-market/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { pickPhotos, uploadPhoto, useCanPickPhotos, type Photo } from '../../platform/photos';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field, SubmitButton } from '../../ui/Form';
import { Row } from '../../ui/layout';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { useForm } from '../../ui/useForm';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { reviewOrder } from './queries';
import { StarInput } from './Stars';
import { t } from './words';

interface PhotoInputProps {
  photo: Photo | undefined;
  onChange: (photo: Photo | undefined) => void;
}

function PhotoInput({ photo, onChange }: PhotoInputProps): ReactNode {
  const canPickPhotos = useCanPickPhotos();
  if (photo) {
    return (
      <Row>
        <Picture image={photo} description={t('form.photo')} style={styles.photo} />
        <Button
          small
          kind="quiet"
          label={t('form.removePhoto')}
          onPress={() => onChange(undefined)}
        />
      </Row>
    );
  }
  if (!canPickPhotos) return null;
  return (
    <Button
      small
      kind="secondary"
      icon={ImagePlus}
      label={t('form.addPhoto')}
      onPress={async () => onChange((await pickPhotos(1))[0])}
    />
  );
}

export function ReviewForm({ orderId }: { orderId: string }): ReactNode {
  const [photo, setPhoto] = useState<Photo>();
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
          <PhotoInput photo={photo} onChange={setPhoto} />
          <SubmitButton form={form} label={t('form.submit')} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 80, height: 80, borderRadius: radius.md } });
