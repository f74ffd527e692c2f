import { PHOTO_KINDS } from '@tenlo/domain/devices';

/** The kinds that the `photos` of a draft lack, in capture order. */
export function getEmptyPhotoKinds(photos) {
  return PHOTO_KINDS.filter((kind) => !(kind in photos));
}
