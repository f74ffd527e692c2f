import { registerApp } from './registerApp';
import { createPlatformServices } from './services/platform/createPlatformServices';
import { parseApiUrl } from './utils/parseApiUrl';

registerApp(createPlatformServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
