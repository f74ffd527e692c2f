import { DEMO_COMPANIES } from '../demo/demoCompanies.js';

/** What the browser preview's location and camera stand-ins report. Starts at the first store. */
export function createPreviewState() {
  const { lat, lng } = DEMO_COMPANIES[0].stores[0];
  return {
    location: { lat, lng, accuracyM: 20, mocked: false },
    locationState: 'granted',
    cameraPermission: 'granted',
    barcode: null,
  };
}
