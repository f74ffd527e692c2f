import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { appState } from './appState';
import { camera } from './camera';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { createImageService } from './images';
import { location } from './location';
import { createNetworkService } from './network';
import { passkeys } from './passkeys';
import { secureStore } from './secureStore';
import { system } from './system';
import { timer } from './timer';

/** Everything that App needs from the phone. */
export function createPlatformServices(apiUrl) {
  return {
    apiUrl,
    appState,
    camera,
    createId: randomUUID,
    fileStorage,
    haptics,
    images: createImageService(fileStorage),
    keyValueStorage: AsyncStorage,
    location,
    network: createNetworkService(apiUrl),
    passkeys,
    secureStore,
    system,
    timer,
  };
}
