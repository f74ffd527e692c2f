/** A draft without a photo holds only an IMEI: it is not listed, and is discarded without asking. */
export function hasPhotos(draft) {
  return Object.keys(draft.photos).length > 0;
}
