import { imageSizes, type Image } from '@cake-market/contract';
import { focusManager } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { api } from './api';
import { toast } from './toast';
import { t } from './words';

/** A resized JPEG as a data URI, which can be shown, saved as JSON and uploaded. */
export type Photo = `data:image/jpeg;base64,${string}`;

/** The system picker needs no permission, so only an explicit refusal hides uploads. */
export function useCanPickPhotos(): boolean {
  const [refused, setRefused] = useState(false);
  useEffect(() => {
    const check = (): void =>
      void ImagePicker.getMediaLibraryPermissionsAsync().then(({ status }) =>
        setRefused(status === ImagePicker.PermissionStatus.DENIED),
      );
    check();
    return focusManager.subscribe(check);
  }, []);
  return !refused;
}

/** Always re-encodes: iOS hands over HEIC, which the server can't read. */
async function shrink({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<Photo> {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > imageSizes.full) {
    edit.resize(width > height ? { width: imageSizes.full } : { height: imageSizes.full });
  }
  const image = await edit.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.8,
    base64: true,
  });
  // Frees the native bitmaps now, instead of at the next garbage collection.
  image.release();
  edit.release();
  return `data:image/jpeg;base64,${base64}`;
}

function reportUnreadablePhoto(): undefined {
  toast.error(t('photoUnreadable'));
}

export async function pickPhotos(limit: number): Promise<Photo[]> {
  const picked = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  }).catch(reportUnreadablePhoto);
  const photos: Photo[] = [];
  // One at a time, because a cheap phone can't hold several decoded photos.
  for (const asset of picked?.assets?.slice(0, limit) ?? []) {
    await shrink(asset).then((photo) => photos.push(photo), reportUnreadablePhoto);
  }
  return photos;
}

/** Requests the camera permission first. Returns undefined on denial, cancellation or failure. */
export async function takePhoto(): Promise<Photo | undefined> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    toast.error(t('cameraDenied'), {
      action: { label: t('openSettings'), onClick: () => void Linking.openSettings() },
    });
    return undefined;
  }
  // Rejects without a camera app, and on Android 9 or older if storage access is denied.
  const result = await ImagePicker.launchCameraAsync({
    mediaTypes: 'images',
    cameraType: ImagePicker.CameraType.back,
  }).catch(() => void toast.error(t('cameraFailed')));
  const asset = result?.assets?.[0];
  return asset && shrink(asset).catch(reportUnreadablePhoto);
}

export function uploadPhoto(photo: Photo): Promise<Image> {
  return api.uploadImage({ bytes: toByteArray(photo.slice(photo.indexOf(',') + 1)) });
}
