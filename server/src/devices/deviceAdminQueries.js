import { buildSearchText } from '@tenlo/domain/search';

export function updateCustomerRef(executor, device, customerRef) {
  return executor.execute(
    'UPDATE devices SET customer_ref = $3, search_text = $4 WHERE company_id = $1 AND id = $2',
    [device.companyId, device.id, customerRef, buildSearchText({ ...device, customerRef })],
  );
}

export function updateDeviceStore(executor, device, storeId) {
  const statement = 'UPDATE devices SET store_id = $3 WHERE company_id = $1 AND id = $2';
  return executor.execute(statement, [device.companyId, device.id, storeId]);
}
