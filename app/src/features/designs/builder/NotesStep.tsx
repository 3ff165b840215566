import { cakeLimits } from '@cake-market/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { pickPhotos, useCanPickPhotos } from '../../../platform/photos';
import { Button } from '../../../ui/Button';
import { Labelled } from '../../../ui/Labelled';
import { storeLocalPhoto } from '../localPhotos';
import { ReferencePhotos } from '../ReferencePhotos';
import { t } from '../words';
import { CakeTextField } from './CakeTextField';
import type { StepProps } from './steps';

export function NotesStep({ design, onCakeChange, onPhotosChange }: StepProps): ReactNode {
  const photos = design.referencePhotos;
  const remainingCount = cakeLimits.referencePhotos - photos.length;
  const canAddPhotos = useCanPickPhotos() && remainingCount > 0;

  async function addPhotos(): Promise<void> {
    const pickedPhotos = await pickPhotos(remainingCount);
    if (pickedPhotos.length)
      onPhotosChange((current) =>
        [...current, ...pickedPhotos.map(storeLocalPhoto)].slice(0, cakeLimits.referencePhotos),
      );
  }

  function removePhoto(photoId: string): void {
    onPhotosChange((current) => current.filter(({ id }) => id !== photoId));
  }

  return (
    <>
      {(canAddPhotos || photos.length > 0) && (
        <Labelled
          optional
          label={t('field.referencePhotos')}
          hint={t('photos.help', { max: cakeLimits.referencePhotos })}
        >
          <ReferencePhotos photos={photos} onRemove={removePhoto} />
          {canAddPhotos && (
            <Button
              small
              kind="secondary"
              icon={ImagePlus}
              label={t('photos.add')}
              onPress={addPhotos}
            />
          )}
        </Labelled>
      )}
      <CakeTextField optional multiline field="notes" design={design} onCakeChange={onCakeChange} />
    </>
  );
}
