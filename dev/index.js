import { registerApp } from '@tenlo/app/registerApp.jsx';
import { createPlatformServices } from '@tenlo/app/services/platform/createPlatformServices.js';
import { Platform } from 'react-native';
import { createPreviewServices } from './app/createPreviewServices.js';
import { getDevApiUrl } from './app/getDevApiUrl.js';

const createServices = Platform.OS === 'web' ? createPreviewServices : createPlatformServices;

registerApp(createServices(getDevApiUrl()));
