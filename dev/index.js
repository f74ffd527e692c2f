import { registerApp } from '@tenlo/app/registerApp.jsx';
import { createPlatformServices } from '@tenlo/app/services/platform/createPlatformServices.js';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { PhoneFrame, isDesktopWindow } from './app/PhoneFrame.jsx';
import { createPreviewServices } from './app/createPreviewServices.js';
import { getDevApiUrl } from './app/getDevApiUrl.js';

if (Platform.OS !== 'web') registerApp(createPlatformServices(getDevApiUrl()));
else if (isDesktopWindow()) registerRootComponent(PhoneFrame);
else registerApp(createPreviewServices(getDevApiUrl()));
