import { createAccount, createEnrolledAccount, giveConsent, signIn } from './accountFactories.js';

/** An enrolled employee's new sign-in, at the `face_check` stage. */
export async function createReturningEmployee(server, role) {
  const { email } = await createEnrolledAccount(server, role);
  return signIn(server, { email });
}

/** An employee who signed up on one phone and consented on another, at the `face_approval` stage. */
export async function createUnapprovedEmployee(server, role) {
  const { email } = await createAccount(server, role);
  const employee = await signIn(server, { email });
  await giveConsent(employee);
  return employee;
}
