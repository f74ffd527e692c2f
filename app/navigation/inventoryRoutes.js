import { DeviceDetailScreen } from '../screens/DeviceDetailScreen';

export const INVENTORY_ROUTES = [{ name: 'DeviceDetail', component: DeviceDetailScreen }];
