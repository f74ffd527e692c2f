import { ErrorNotice } from '../common';

const UNSUPPORTED = { reason: 'passkey_unsupported' };
const INFORMATIONAL_REASONS = ['passkey_cancelled', 'passkey_exists', 'passkey_unsupported'];

/** Explains why no passkey was used. A cancelled prompt is the user's choice, not a failure. */
export function PasskeyNotice({ isSupported, error }) {
  const cause = isSupported ? error : UNSUPPORTED;
  const appearance = INFORMATIONAL_REASONS.includes(cause?.reason) && { tone: 'info' };
  return <ErrorNotice error={cause} {...appearance} />;
}
