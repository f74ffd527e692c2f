// These factories use only HTTP, so `server` is any `{ url }`: the real server or the in-memory API.
// An employee is an HTTP client that also has `token`, `user`, `email` and `installationId`.
import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@tenlo/domain/durations';
import { DEMO_COMPANIES } from '../demo/demoCompanies.js';
import { createHttpClient, requireSuccess } from './createHttpClient.js';
import { SAMPLE_FRAMES } from './sampleJpeg.js';

export function generateEmail() {
  return `employee-${randomUUID().slice(0, 8)}@example.com`;
}

export function advanceClock(server, durationMs) {
  const body = { advanceSeconds: durationMs / SECOND_MS };
  return requireSuccess(createHttpClient(server.url).post('/dev/clock', body));
}

export function scriptFaceResult(server, result, failureReason) {
  return requireSuccess(
    createHttpClient(server.url).put('/dev/face-result', { result, failureReason }),
  );
}

/** Newest first. */
export async function readEmails(server, email) {
  const path = `/dev/emails?to=${encodeURIComponent(email)}`;
  const { emails } = await requireSuccess(createHttpClient(server.url).get(path));
  return emails;
}

export async function readEmailCode(server, email) {
  const emails = await readEmails(server, email);
  return emails.map(({ text }) => /^\d{6}$/m.exec(text)?.[0]).find(Boolean);
}

export async function requestEmailCode(server, { email, invitationCode }) {
  await requireSuccess(
    createHttpClient(server.url).post('/auth/otp/request', { email, invitationCode }),
  );
  return readEmailCode(server, email);
}

/** `options` are `email`, `companyIndex`, `locale` and `storeIds`. Returns `{ email, invitationCode }`. */
export async function inviteEmployee(server, role, { email = generateEmail(), ...options } = {}) {
  const body = { email, role, ...options };
  const { code } = await requireSuccess(
    createHttpClient(server.url).post('/dev/invitations', body),
  );
  return { email, invitationCode: code };
}

/** Signs in by email code. Without `installationId`, the sign-in comes from a new phone. */
export async function signIn(
  server,
  { email, installationId = randomUUID(), invitationCode, name },
) {
  const code = await requestEmailCode(server, { email, invitationCode });
  const body = { email, code, installationId, invitationCode, name };
  const { token, user } = await requireSuccess(
    createHttpClient(server.url).post('/auth/otp/verify', body),
  );
  return { ...createHttpClient(server.url, { token }), token, user, email, installationId };
}

/** A new employee at the `consent` stage. */
export async function createAccount(
  server,
  role,
  { name = 'Lucía Ortega', installationId, ...options } = {},
) {
  const invitation = await inviteEmployee(server, role, options);
  return signIn(server, { ...invitation, name, installationId });
}

export function giveConsent(employee) {
  return requireSuccess(employee.post('/consents', { dataConsent: true, faceConsent: true }));
}

export function enrollFace(employee) {
  return employee.post('/face/enroll', { frames: SAMPLE_FRAMES });
}

export function verifyFace(employee, frames = SAMPLE_FRAMES) {
  return employee.post('/face/verify', { frames });
}

/** A new employee who has consented, at the `face_enrollment` stage. */
export async function createConsentedAccount(server, role, options) {
  const employee = await createAccount(server, role, options);
  await giveConsent(employee);
  return employee;
}

/** A new employee with an enrolled face, at the `store_selection` stage. */
export async function createEnrolledAccount(server, role, options) {
  const employee = await createConsentedAccount(server, role, options);
  await requireSuccess(enrollFace(employee));
  return employee;
}

export async function findStore(employee, storeName) {
  const { stores } = await requireSuccess(employee.get('/stores'));
  return stores.find(({ name }) => name === storeName);
}

export function validateStore(employee, { id: storeId, lat, lng }) {
  return requireSuccess(
    employee.post('/sessions', { storeId, lat, lng, accuracyM: 20, mocked: false }),
  );
}

/** A new employee at the `ready` stage, who also has `store`: the company's first by default. */
export async function signInAs(
  server,
  role,
  { companyIndex = 0, storeIndex = 0, ...options } = {},
) {
  const employee = await createEnrolledAccount(server, role, { companyIndex, ...options });
  const store = await findStore(employee, DEMO_COMPANIES[companyIndex].stores[storeIndex].name);
  await validateStore(employee, store);
  return { ...employee, store };
}

/** Passes the face check and validates the store again, after the clock has moved. */
export async function renewAccess(employee) {
  await requireSuccess(verifyFace(employee));
  await validateStore(employee, employee.store);
}
