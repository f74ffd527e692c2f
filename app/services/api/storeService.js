export function createStoreService(http) {
  return {
    listStores: async () => (await http.get('/stores')).stores,
    createStoreSession: (storeId, fix) => http.post('/sessions', { storeId, ...fix }),
  };
}
