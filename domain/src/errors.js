/** The HTTP status of every `reason` that the server can return. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_imei: 400,
  invalid_image: 400,
  unauthenticated: 401,
  code_invalid: 401,
  code_expired: 401,
  passkey_invalid: 401,
  permission_denied: 403,
  consent_required: 403,
  face_approval_required: 403,
  account_disabled: 403,
  not_found: 404,
  invitation_not_found: 404,
  command_pending: 409,
  face_already_enrolled: 409,
  email_in_use: 409,
  draft_conflict: 409,
  duplicate_entry: 409,
  last_administrator: 409,
  invitation_expired: 410,
  invitation_used: 410,
  invitation_revoked: 410,
  setup_link_invalid: 410,
  payload_too_large: 413,
  out_of_range: 422,
  mock_location: 422,
  already_enrolled: 422,
  blocklisted: 422,
  unknown_model: 422,
  invalid_transition: 422,
  invalid_rows: 422,
  face_locked: 423,
  face_check_required: 428,
  store_session_required: 428,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** Reasons that only routes under /admin/api return. */
export const BACK_OFFICE_REASONS = [
  'duplicate_entry',
  'last_administrator',
  'setup_link_invalid',
  'invalid_rows',
];

/**
 * The one error type of the server and its clients. Clients translate `reason`; `message` is for
 * developers. `status` is null for a client-side reason, such as a request that got no response.
 */
export class ApiError extends Error {
  constructor(reason, message, { cause, ...details } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.reason = reason;
    this.status = ERROR_STATUSES[reason] ?? null;
    this.details = details;
  }

  toJSON() {
    return { reason: this.reason, message: this.message, ...this.details };
  }
}

/** One message for a missing row, another company's and an unassigned store's, so none is revealed. */
export function createNotFoundError() {
  return new ApiError('not_found', 'The resource does not exist or is not visible to this user');
}
