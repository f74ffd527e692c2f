import { isControllable } from '@tenlo/domain/devices';
import { createPhoneState } from '../simulator/phoneState.js';
import { DEMO_COMPANIES } from './demoCompanies.js';
import { generateDevices } from './generateDevices.js';

/** The simulator's initial state for each seeded phone that is connected and not released. */
export function generatePhoneStates(now) {
  return DEMO_COMPANIES.flatMap((company, companyIndex) =>
    generateDevices(companyIndex, now)
      .filter(({ agent, status }) => agent && isControllable(status))
      .map((device) => buildPhoneState(company, device)),
  );
}

function buildPhoneState(company, { imei, status, storeIndex, agent }) {
  const { name: storeName, supportPhone } = company.stores[storeIndex];
  return createPhoneState({
    imei,
    status,
    deviceToken: agent.deviceToken,
    isOnline: agent.isOnline,
    lockScreen: { companyName: company.name, storeName, supportPhone },
  });
}
