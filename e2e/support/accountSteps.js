import { readEmailCode } from '@tenlo/dev/testing/accountFactories.js';

export function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name });
}

export async function requestSignInCode(page, email) {
  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Email me a code');
}

export async function enterEmailCode(page, server, email) {
  const codeField = page.getByRole('textbox', { name: 'Email code' });
  await codeField.waitFor();
  await codeField.fill(await readEmailCode(server, email));
}

export async function signInByEmail(page, server, email) {
  await requestSignInCode(page, email);
  await enterEmailCode(page, server, email);
}

/** Opens the invitation link and stops at the choice of sign-in method. */
export async function startAccountCreation(page, invitationCode) {
  await page.goto(`/invite/${invitationCode}`);
  await pressButton(page, 'Create my account');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Lucía Ortega');
}

export async function submitConsent(page, { faceConsent }) {
  await page.getByRole('switch', { name: 'Data processing' }).click();
  if (faceConsent) await page.getByRole('switch', { name: 'Face verification' }).click();
  await pressButton(page, 'Continue');
}

export async function validatePresence(page, storeName = 'Plaza Centro') {
  await page.getByRole('radio', { name: storeName }).click();
  await pressButton(page, 'Validate presence');
}

/** A fix `distanceM` north of `store`, with 20 m accuracy. */
export function buildFix({ lat, lng }, distanceM = 0) {
  const metersPerDegree = 111_320;
  return { lat: lat + distanceM / metersPerDegree, lng, accuracyM: 20, mocked: false };
}

export async function revokeFaceConsent(page) {
  await pressButton(page, 'Revoke face consent');
  await pressButton(page, 'Revoke and sign out');
}
