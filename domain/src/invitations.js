import { hasExpired } from './durations.js';
import { ApiError } from './errors.js';

const STATUS_REASONS = {
  accepted: 'invitation_used',
  expired: 'invitation_expired',
  revoked: 'invitation_revoked',
};

/** The stored status, or `expired` for a pending invitation whose deadline has passed. */
export function getInvitationStatus({ status, expiresAt }, now) {
  return status === 'pending' && hasExpired(expiresAt, now) ? 'expired' : status;
}

export function assertInvitationPending(invitation, now) {
  if (!invitation) throw new ApiError('invitation_not_found', 'No invitation has this code');
  const status = getInvitationStatus(invitation, now);
  if (status !== 'pending') {
    throw new ApiError(STATUS_REASONS[status], `The invitation's status is ${status}`);
  }
}

export function assertInvitedEmail(invitation, email) {
  if (invitation.email !== email) {
    throw new ApiError('invalid_request', "email: must equal the invitation's address", {
      field: 'email',
    });
  }
}

export function createEmailInUseError() {
  return new ApiError('email_in_use', 'An account with this email already exists');
}
