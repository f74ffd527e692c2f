import { DeviceDetailScreen } from '../screens/DeviceDetailScreen';
import { DeviceScanScreen } from '../screens/DeviceScanScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';

export const INVENTORY_ROUTES = [
  { name: 'DeviceDetail', component: DeviceDetailScreen },
  { name: 'DeviceScan', component: DeviceScanScreen },
  { name: 'PhotoViewer', component: PhotoViewerScreen, options: { animation: 'fade' } },
];
