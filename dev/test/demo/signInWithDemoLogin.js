import { DEMO_COMPANIES } from '../../demo/demoCompanies.js';
import { buildDemoEmail } from '../../demo/demoEmployees.js';
import { findStore, signIn, validateStore, verifyFace } from '../../testing/accountFactories.js';
import { requireSuccess } from '../../testing/createHttpClient.js';

/** A seeded test login at the `ready` stage, with `store` set to its company's first store. */
export async function signInWithDemoLogin(server, roleName, companyIndex = 0) {
  const employee = await signIn(server, { email: buildDemoEmail(companyIndex, roleName) });
  await requireSuccess(verifyFace(employee));
  const store = await findStore(employee, DEMO_COMPANIES[companyIndex].stores[0].name);
  await validateStore(employee, store);
  return { ...employee, store };
}
