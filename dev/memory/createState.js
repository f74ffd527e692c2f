import { randomUUID } from 'node:crypto';
import { DEMO_COMPANIES } from '../demo/demoCompanies.js';
import { createAdjustableClock } from '../standIns/createAdjustableClock.js';
import { createFakeFaceVerifier } from '../standIns/createFakeFaceVerifier.js';
import { createPreviewState } from '../standIns/createPreviewState.js';

/** Everything that the in-memory API knows. Lists are newest first. */
export function createState({ deliveryDelayMs }) {
  const { name, locales, stores } = DEMO_COMPANIES[0];
  const companyId = randomUUID();
  return {
    deliveryDelayMs,
    clock: createAdjustableClock(),
    faceVerifier: createFakeFaceVerifier(),
    preview: createPreviewState(),
    company: { id: companyId, name, locales },
    stores: stores.map((store) => ({ ...store, id: randomUUID(), companyId })),
    invitationsByCode: new Map(),
    emailCodesByEmail: new Map(),
    usersByEmail: new Map(),
    signInsByToken: new Map(),
    emails: [],
    devices: [],
  };
}
