import { buildImei } from '@tenlo/dev/demo/demoCompanies.js';
import { generateDevices } from '@tenlo/dev/demo/generateDevices.js';

export const LONG_STORE_NAME = 'Centro Comercial Galerías Insurgentes Sur, Local 214, Piso 2';
export const LONG_CUSTOMER_REF = 'CONTRATO-2027-MX-CDMX-GALERIAS-INSURGENTES-000204518-RENOVACION2';
export const LONG_MESSAGE =
  'Hola, María Fernanda. Tu pago semanal de $385.00 venció el viernes. Paga hoy en cualquier sucursal o por transferencia para evitar que tu equipo sea suspendido.';

/** Devices on the first page of the store that `seedDemoData` fills. */
export const DEMO_DEVICES = {
  active: { customerRef: 'CR-204518' },
  locked: { customerRef: 'CR-204504' },
  enrolling: { customerRef: 'CR-204476' },
  released: { customerRef: 'CR-204462' },
  notConnected: { customerRef: 'CR-204448' },
  lastOnPage: { customerRef: 'CR-203482' },
};

/** A device that `seedDemoData` adds to the first store and that passes `predicate`. */
export function findDemoDevice(predicate) {
  return generateDevices(0, new Date()).find(
    (device) => device.storeIndex === 0 && predicate(device),
  );
}

/** Gives the seeded first store the longest name, and `device` the longest model and reference. */
export async function applyLongNames({ context: { database } }, device) {
  await database.execute("UPDATE stores SET name = $1 WHERE name = 'Plaza Centro'", [
    LONG_STORE_NAME,
  ]);
  await database.execute(
    "UPDATE devices SET customer_ref = $1, brand = 'Samsung', model = $2 WHERE customer_ref = $3",
    [LONG_CUSTOMER_REF, 'Galaxy A25 5G Enterprise Edition 256 GB', device.customerRef],
  );
}

/** Adds 20,000 older devices to the seeded first store, so that its counts have five digits. */
export function addLargeFleet({ context: { database } }) {
  return database.execute(
    `INSERT INTO devices (company_id, store_id, draft_id, imei, brand, model, customer_ref,
       search_text, status, enrolled_by, enrolled_at, enrollment_expires_at)
     SELECT company_id, store_id, gen_random_uuid(), added.imei, brand, model, 'CR-' || row_number,
       added.imei, CASE WHEN row_number % 2 = 0 THEN 'locked' ELSE 'active' END, enrolled_by,
       enrolled_at - interval '1 year', enrolled_at
     FROM devices, unnest($1::text[]) WITH ORDINALITY AS added (imei, row_number)
     WHERE customer_ref = $2`,
    [
      Array.from({ length: 20_000 }, (_, index) => buildImei(index, '35000000')),
      DEMO_DEVICES.active.customerRef,
    ],
  );
}
