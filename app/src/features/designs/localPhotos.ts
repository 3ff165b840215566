import type { Image } from '@cake-market/contract';
import { save, savedAtom } from '../../platform/accountStorage';
import { store } from '../../platform/currentUser';
import { newId } from '../../platform/ids';
import { uploadPhoto, type Photo } from '../../platform/photos';

/** A picked photo is stored under its own key, so that a keystroke does not rewrite its bytes. */
export type ReferencePhoto = Image | { id: string; isLocal: true };

const KEY_PREFIX = 'designPhotos/';

export function storeLocalPhoto(photo: Photo): ReferencePhoto {
  const id = newId();
  void save(KEY_PREFIX + id, photo);
  return { id, isLocal: true };
}

export function getPhotoSource(photo: ReferencePhoto): Image | Photo {
  return 'isLocal' in photo
    ? (store.get(savedAtom)[KEY_PREFIX + photo.id] as Image | Photo)
    : photo;
}

/** Returns the image id. The uploaded image replaces the stored bytes, so a retry skips the upload. */
export async function uploadReferencePhoto(photo: ReferencePhoto): Promise<string> {
  const source = getPhotoSource(photo);
  if (typeof source !== 'string') return source.id;
  const image = await uploadPhoto(source);
  await save(KEY_PREFIX + photo.id, image);
  return image.id;
}

export function deleteLocalPhotosExcept(retainedPhotos: ReferencePhoto[]): void {
  const retainedKeys = retainedPhotos.map((photo) => KEY_PREFIX + photo.id);
  for (const key of Object.keys(store.get(savedAtom))) {
    if (key.startsWith(KEY_PREFIX) && !retainedKeys.includes(key)) void save(key, undefined);
  }
}
