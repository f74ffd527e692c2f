import { getDeviceName } from '../utils/getDeviceName';
import { describeError } from './describeError';

/** Returns `{ title, message }` for the `rejection` of a draft. */
export function describeRejection({ reason, photoKind }, t) {
  if (reason === 'already_confirmed') {
    return {
      title: t('drafts.rejection.alreadyConfirmed.title'),
      message: t('drafts.rejection.alreadyConfirmed.message'),
    };
  }
  const { title, message } = describeError({ reason }, t);
  if (!photoKind) return { title, message };
  return {
    title,
    message: t('drafts.rejection.photo', { kind: t(`device.photos.kinds.${photoKind}`) }),
  };
}

/** Returns the `{ tone, title, message }` of a toast for the `outcomes` of `submitDrafts`. */
export function describeOutcomes(outcomes, t) {
  if (outcomes.length > 1) return summarizeOutcomes(outcomes, t);
  const [outcome] = outcomes;
  if (outcome.type === 'late_discard') return describeLateDiscard(outcome, t);
  return describeOutcome(outcome, t);
}

function describeLateDiscard({ draft, device }, t) {
  const { customerRef } = device ?? draft.sentFields;
  return {
    tone: 'warning',
    title: t('drafts.outcome.lateDiscard.title'),
    message: t('drafts.outcome.lateDiscard.message', { customerRef }),
  };
}

function describeOutcome({ draft, device }, t) {
  if (device) {
    return {
      tone: 'success',
      title: t('drafts.outcome.confirmed'),
      message: `${getDeviceName(device)} · ${device.customerRef}`,
    };
  }
  return {
    tone: 'danger',
    title: t('drafts.outcome.rejected'),
    message: `${describeRejection(draft.rejection, t).title} · ${draft.customerRef}`,
  };
}

function summarizeOutcomes(outcomes, t) {
  const rejectedCount = outcomes.filter(({ type }) => type === 'rejected').length;
  const confirmedCount = outcomes.length - rejectedCount;
  const counts = [
    confirmedCount > 0 && t('drafts.outcome.confirmedCount', { count: confirmedCount }),
    rejectedCount > 0 && t('drafts.notice.rejected', { count: rejectedCount }),
  ];
  return {
    tone: rejectedCount > 0 ? 'warning' : 'success',
    title: counts.filter(Boolean).join(' · '),
    message: t('drafts.outcome.openDrafts'),
  };
}
