import { DeviceDetailScreen } from '../screens/DeviceDetailScreen';
import { DeviceScanScreen } from '../screens/DeviceScanScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';

export const INVENTORY_ROUTES = [
  { name: 'DeviceDetail', component: DeviceDetailScreen },
  { name: 'DeviceScan', component: DeviceScanScreen },
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    // By default iOS 26 goes back on a swipe from anywhere, which is also how photos are paged.
    options: { animation: 'fade', fullScreenGestureEnabled: false },
  },
];
