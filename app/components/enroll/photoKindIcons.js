export const PHOTO_KIND_ICONS = {
  front: 'phone-portrait-outline',
  back: 'camera-reverse-outline',
  imei: 'barcode-outline',
  box: 'cube-outline',
};
