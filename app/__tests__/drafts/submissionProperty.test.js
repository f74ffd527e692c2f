import { BLOCKLISTED_IMEI, UNKNOWN_MODEL_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import fc from 'fast-check';
import { forkTestServer } from '../support/forkTestServer';
import { runSchedule } from '../support/runSchedule';
import { REQUEST_FAULTS } from '../support/unreliablePhone';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 12);
const SCHEDULE_SEED = Number(process.env.SCHEDULE_SEED ?? 1);
const TIMEOUT_MS = (SCHEDULE_COUNT + 10) * 30_000;

const requestFault = fc.oneof(
  { weight: 2, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.constantFrom(...Object.keys(REQUEST_FAULTS)) },
);

const submission = fc.record({
  type: fc.constant('submit'),
  restoresAccess: fc.boolean(),
  faults: fc.array(requestFault, { minLength: 15, maxLength: 15 }),
  killAtStep: fc.option(fc.nat(20), { freq: 2 }),
});

const interruption = fc.oneof(
  fc.constant({ type: 'restart' }),
  fc.record({
    type: fc.constant('wait'),
    durationMs: fc.constantFrom(
      LIFETIMES_MS.storeSession,
      LIFETIMES_MS.enrollment,
      LIFETIMES_MS.appToken,
    ),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('correctImei', 'correctCustomerRef', 'retakePhotos', 'discard'),
      draftIndex: fc.nat(2),
      killAtStep: fc.option(fc.nat(6), { freq: 2 }),
    }),
  },
);

const schedule = fc.record({
  ineligibleImeis: fc.array(
    fc.oneof(
      { weight: 4, arbitrary: fc.constant(null) },
      fc.constantFrom(BLOCKLISTED_IMEI, UNKNOWN_MODEL_IMEI),
    ),
    { minLength: 1, maxLength: 3 },
  ),
  events: fc
    .array(fc.tuple(submission, interruption), { minLength: 1, maxLength: 5 })
    .map((pairs) => pairs.flat()),
});

let server;

beforeAll(async () => {
  server = await forkTestServer();
});

afterAll(() => server.close());

function getExpectedDevices(enrollments) {
  return enrollments
    .filter(({ expectsDevice }) => expectsDevice)
    .map(({ draftId, imei, customerRef }) => ({
      draftId,
      imei,
      customerRef,
      status: 'active',
      photoCount: 4,
    }));
}

test(
  'any schedule of faults ends with one active device per eligible draft and no leftover file',
  () =>
    fc.assert(
      fc.asyncProperty(schedule, async (generatedSchedule) => {
        const { enrollments, ...result } = await runSchedule(server, generatedSchedule);

        expect(result).toEqual({ devices: getExpectedDevices(enrollments), drafts: [], files: [] });
      }),
      {
        numRuns: SCHEDULE_COUNT,
        seed: SCHEDULE_SEED,
        includeErrorInReport: true,
        endOnFailure: true,
      },
    ),
  TIMEOUT_MS,
);
