export const SECURE_STORE_PREFIX = 'secureStore:';

/** The `[key, value]` items that the app stores for a signed-in `employee` of the test factories. */
export async function createSignedInStorage(employee) {
  const { token, installationId } = employee;
  const { body: access } = await employee.get('/me');
  const { storeSession } = access;
  const store = storeSession && { id: storeSession.storeId, name: storeSession.storeName };
  const session = { access: JSON.stringify(access), store: JSON.stringify(store) };

  return {
    secureItems: Object.entries({ token, installationId }),
    keyValueItems: [['tenlo:session', JSON.stringify(session)]],
  };
}
