import { useSelector } from 'react-redux';
import { selectUnseenConfirmations, selectUnsentDrafts } from '../redux/draftSelectors';

/** The number of the user's unsent drafts in each status, and of unseen confirmations. */
export function useDraftCounts() {
  const drafts = useSelector(selectUnsentDrafts);
  const unseenConfirmations = useSelector(selectUnseenConfirmations);
  const countDrafts = (status) => drafts.filter((draft) => draft.status === status).length;

  return {
    rejected: countDrafts('rejected'),
    queued: countDrafts('queued'),
    confirmed: unseenConfirmations.length,
    editing: countDrafts('editing'),
  };
}
