import { createAccountService } from './accountService';
import { createAuthService } from './authService';
import { createDeviceService } from './deviceService';
import { createEnrollmentService } from './enrollmentService';
import { createFaceService } from './faceService';
import { createHttpClient } from './httpClient';
import { createStoreService } from './storeService';

/** Takes the options of `createHttpClient`. */
export function createApi(options) {
  const http = createHttpClient(options);
  return {
    accountService: createAccountService(http),
    authService: createAuthService(http),
    deviceService: createDeviceService(http),
    enrollmentService: createEnrollmentService(http),
    faceService: createFaceService(http),
    storeService: createStoreService(http),
  };
}
