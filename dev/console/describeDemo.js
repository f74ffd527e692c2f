import { randomInt } from 'node:crypto';
import { BLOCKLISTED_IMEI, UNKNOWN_MODEL_IMEI, buildImei } from '../demo/demoCompanies.js';
import { DEMO_LOGINS } from '../demo/demoEmployees.js';

// No seeded device or blocklist entry has a serial number in this range.
const UNUSED_SERIAL_NUMBER_RANGE = [900_000, 999_000];

/** The body of GET /dev/demo. The eligible IMEI differs on each call, since it enrolls only once. */
export function describeDemo({ hasDatabase, previewUrl = null, stores }) {
  return {
    processId: process.pid,
    hasDatabase,
    previewUrl,
    stores,
    logins: getAvailableLogins(hasDatabase),
    sampleImeis: {
      eligible: buildImei(randomInt(...UNUSED_SERIAL_NUMBER_RANGE)),
      blocklisted: BLOCKLISTED_IMEI,
      unknownModel: UNKNOWN_MODEL_IMEI,
    },
  };
}

/** The in-memory API has the first company only. */
export function getAvailableLogins(hasDatabase) {
  return DEMO_LOGINS.filter(({ companyIndex }) => hasDatabase || companyIndex === 0);
}
