import { DraftsScreen } from '../screens/DraftsScreen';
import { PhotoCaptureScreen } from '../screens/PhotoCaptureScreen';

export const ENROLLMENT_ROUTES = [
  { name: 'Drafts', component: DraftsScreen },
  {
    name: 'PhotoCapture',
    component: PhotoCaptureScreen,
    options: { animation: 'fade_from_bottom' },
  },
];
