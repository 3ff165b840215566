import { API_PREFIX, DAY, Refusal, type Image } from '@cake-market/contract';
import type { Reader } from '../../platform/services';
import { sign, signaturesMatch } from '../../platform/signing';

type Signer = Pick<Reader, 'settings' | 'clock'>;

export const IMAGE_PATH = `${API_PREFIX}/images`;
export const NEVER = 'never';

function signedImage({ settings }: Signer, id: string, expires: string): Image {
  const query = `?expires=${expires}&signature=${sign(settings, 'image', id, expires)}`;
  return {
    id,
    url: `${IMAGE_PATH}/${id}/full${query}`,
    thumbnailUrl: `${IMAGE_PATH}/${id}/thumbnail${query}`,
  };
}

export function publicImage(signer: Signer, id: string): Image {
  return signedImage(signer, id, NEVER);
}

/** Give it only to someone who may see the image. It stays the same all day, so it caches well. */
export function privateImage(signer: Signer, id: string): Image {
  const today = Math.floor(signer.clock.now().getTime() / DAY);
  return signedImage(signer, id, String((today + 2) * DAY));
}

export interface SignedQuery {
  expires?: unknown;
  signature?: unknown;
}

/** Throws `image_link_invalid` unless `query` is unexpired and signed for `purpose` and `imageId`. */
export function assertValidImageLink(
  { settings, clock }: Signer,
  purpose: 'image' | 'operator-image',
  imageId: string,
  query: SignedQuery,
): void {
  const expires = String(query.expires);
  const isCurrent = expires === NEVER || clock.now().getTime() < Number(expires);
  const expectedSignature = sign(settings, purpose, imageId, expires);
  if (!isCurrent || !signaturesMatch(expectedSignature, String(query.signature))) {
    throw new Refusal('image_link_invalid');
  }
}
