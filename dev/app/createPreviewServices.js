import { createPlatformServices } from '@tenlo/app/services/platform/createPlatformServices.js';
import { createImageService } from '@tenlo/app/services/platform/images.js';
import { createBrowserNetwork } from './browserNetwork.js';
import { browserPasskeys } from './browserPasskeys.js';
import { createFakeCamera } from './fakeCamera.jsx';
import { fakeFileStorage } from './fakeFileStorage.js';
import { createFakeLocation } from './fakeLocation.js';
import { createPreviewStateClient } from './previewStateClient.js';
import { SECURE_STORE_PREFIX } from './signedInStorage.js';

const fakeSecureStore = {
  getItem: async (key) => localStorage.getItem(SECURE_STORE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORE_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(SECURE_STORE_PREFIX + key),
};

/** The phone's services, with a stand-in for each one that a browser lacks. */
export function createPreviewServices(apiUrl) {
  const platformServices = createPlatformServices(apiUrl);
  const previewState = createPreviewStateClient(apiUrl);
  const openDevConsole = () => platformServices.system.openBrowser(`${apiUrl}/dev`);

  return {
    ...platformServices,
    camera: createFakeCamera(previewState),
    fileStorage: fakeFileStorage,
    images: createImageService(fakeFileStorage),
    location: createFakeLocation(previewState.readState),
    network: createBrowserNetwork(apiUrl),
    passkeys: browserPasskeys,
    secureStore: fakeSecureStore,
    system: {
      ...platformServices.system,
      applyTheme: () => {},
      openAppSettings: openDevConsole,
      openLocationSettings: openDevConsole,
    },
  };
}
