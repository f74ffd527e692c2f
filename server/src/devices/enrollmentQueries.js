import { getTac } from '@tenlo/domain/imei';
import { buildSearchText } from '@tenlo/domain/search';

const FIND_ELIGIBILITY_INPUTS = {
  name: 'find_eligibility_inputs',
  text: `
    SELECT catalog.brand, catalog.model,
           EXISTS (SELECT FROM blocklist_entries WHERE company_id = $1 AND imei = $2) AS is_blocklisted,
           EXISTS (SELECT FROM devices
                   WHERE imei = $2 AND status IN ('enrolling', 'active', 'locked')
                     AND get_device_status(status, enrollment_expires_at, $4) <> 'rejected') AS is_enrolled
    FROM companies
    LEFT JOIN supported_tacs catalog ON catalog.company_id = $1 AND catalog.tac = $3
    WHERE companies.id = $1`,
};

/** `isEnrolled` covers every company: an IMEI is managed at most once on a server. */
export function findEligibilityInputs(executor, companyId, imei, now) {
  return executor.queryRow(FIND_ELIGIBILITY_INPUTS, [companyId, imei, getTac(imei), now]);
}

export function findDeviceByDraft(executor, { companyId, userId }, draftId) {
  return executor.queryRow(
    `SELECT id, store_id, imei, customer_ref, status FROM devices
     WHERE company_id = $1 AND enrolled_by = $2 AND draft_id = $3 AND status <> 'rejected'`,
    [companyId, userId, draftId],
  );
}

/** Frees the unique indexes of overdue enrollments that hold the draft's IMEI or `draftId`. */
export function rejectOverdueConflicts(executor, { userId }, { imei, draftId }, now) {
  return executor.execute(
    `UPDATE devices SET status = 'rejected'
     WHERE status = 'enrolling' AND enrollment_expires_at <= $4
       AND (imei = $1 OR (enrolled_by = $2 AND draft_id = $3))`,
    [imei, userId, draftId, now],
  );
}

export function insertDevice(executor, { companyId, userId }, device) {
  return executor.queryRow(
    `INSERT INTO devices (company_id, enrolled_by, store_id, draft_id, imei, brand, model,
                          customer_ref, search_text, enrolled_at, enrollment_expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     RETURNING id`,
    [
      companyId,
      userId,
      device.storeId,
      device.draftId,
      device.imei,
      device.brand,
      device.model,
      device.customerRef,
      buildSearchText(device),
      device.enrolledAt,
      device.enrollmentExpiresAt,
    ],
  );
}
