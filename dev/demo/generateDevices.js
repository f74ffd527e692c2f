import { getStatusAfterDelivery } from '@tenlo/domain/commands';
import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { MINUTE_MS, getExpiry } from '@tenlo/domain/durations';
import { subtractBusinessDays } from './businessTime.js';
import { createRandom } from './createRandom.js';
import { DEMO_COMPANIES, DEMO_MODELS, buildImei } from './demoCompanies.js';
import { getDemoEmployees } from './demoEmployees.js';
import { DEVICE_SCENARIOS, NEWEST_SCENARIO_NAMES } from './deviceScenarios.js';
import { generateCommands } from './generateCommands.js';

const HISTORY_DAYS = 150;
const MIN_AGE_DAYS = 0.02;
const CONNECTION_DELAY_MS = 2 * MINUTE_MS;
const SERIAL_NUMBER_STEP = 1000;
const CONTRACT_NUMBER_STEP = 14;

// A store's share of the devices is its share of this list. The third store stays empty.
const STORE_INDEXES = [0, 0, 1];

const FLEETS = [
  {
    deviceCount: 340,
    firstSerialNumber: 400_000,
    contractPrefix: 'CR',
    lastContractNumber: 204_518,
  },
  { deviceCount: 80, firstSerialNumber: 200_000, contractPrefix: 'SW', lastContractNumber: 58_230 },
];

/** A company's demo devices, newest first. Only their timestamps depend on `now`. */
export function generateDevices(companyIndex, now) {
  return generateAges(companyIndex).map((ageDays, deviceIndex) =>
    generateDevice({ companyIndex, deviceIndex, ageDays, now }),
  );
}

/** Ages in business days, ascending, for a fleet whose daily sales have grown linearly. */
function generateAges(companyIndex) {
  const random = createRandom(`ages:${companyIndex}`);
  return Array.from({ length: FLEETS[companyIndex].deviceCount }, random.nextFraction)
    .map((quantile) => MIN_AGE_DAYS + HISTORY_DAYS * (1 - Math.sqrt(quantile)))
    .sort((first, second) => first - second);
}

function generateDevice({ companyIndex, deviceIndex, ageDays, now }) {
  const random = createRandom(`device:${companyIndex}:${deviceIndex}`);
  const newestScenario = DEVICE_SCENARIOS[NEWEST_SCENARIO_NAMES[deviceIndex]];
  const scenario = newestScenario ?? pickScenario(random, ageDays);
  const storeIndex = newestScenario ? 0 : random.pickItem(STORE_INDEXES);
  const staff = getDemoEmployees(companyIndex).filter(
    ({ accountState, storeIndexes }) =>
      accountState === 'active' && storeIndexes.includes(storeIndex),
  );
  const [locale] = DEMO_COMPANIES[companyIndex].locales;

  return {
    ...generateIdentity(random, FLEETS[companyIndex], deviceIndex),
    storeIndex,
    employee: random.pickItem(staff.filter(({ roleName }) => roleName !== 'admin')),
    ...generateHistory(scenario, { random, now, locale, staff, ageDays }),
  };
}

function pickScenario(random, ageDays) {
  return random.pickItem(
    Object.values(DEVICE_SCENARIOS)
      .filter(({ minAgeDays = 0 }) => ageDays >= minAgeDays)
      .flatMap((scenario) => Array(scenario.weight).fill(scenario)),
  );
}

function generateIdentity(
  random,
  { firstSerialNumber, contractPrefix, lastContractNumber },
  deviceIndex,
) {
  const { tac, brand, model } = random.pickItem(DEMO_MODELS);
  const serialNumber =
    firstSerialNumber + deviceIndex * SERIAL_NUMBER_STEP + random.nextInteger(SERIAL_NUMBER_STEP);
  return {
    id: random.nextUuid(),
    draftId: random.nextUuid(),
    imei: buildImei(serialNumber, tac),
    brand,
    model,
    customerRef: `${contractPrefix}-${lastContractNumber - deviceIndex * CONTRACT_NUMBER_STEP}`,
  };
}

function generateHistory(scenario, options) {
  const { random, now, ageDays } = options;
  const { initialStatus = 'active', isConnected = true, commands: steps = [] } = scenario;
  const offlineDays = (scenario.offlineDays ?? 0) * (1 + random.nextFraction());
  const commands = generateCommands(steps, { ...options, offlineDays });
  const status = commands
    .filter(({ state }) => state === 'delivered')
    .reduce((previous, { type }) => getStatusAfterDelivery(previous, type), initialStatus);
  const enrolledAt = subtractBusinessDays(now, ageDays);
  const releasedAt = status === 'released' ? commands.at(-1).completedAt : null;

  return {
    status,
    photoKinds: PHOTO_KINDS.slice(0, scenario.photoCount),
    commands,
    enrolledAt,
    releasedAt,
    agent: isConnected
      ? {
          deviceToken: random.nextUuid(),
          isOnline: offlineDays === 0,
          connectedAt: getExpiry(enrolledAt, CONNECTION_DELAY_MS),
          lastCheckInAt: releasedAt ?? (offlineDays ? subtractBusinessDays(now, offlineDays) : now),
        }
      : null,
  };
}
