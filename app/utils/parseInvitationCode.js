import { CODE_LENGTH, normalizeCode } from '@tenlo/domain/codes';

/** `text` is a code, the start of one, or an invitation link. */
export function parseInvitationCode(text) {
  return normalizeCode(text.split('/invite/').pop()).slice(0, CODE_LENGTH);
}
