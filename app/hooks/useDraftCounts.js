import { useSelector } from 'react-redux';
import { selectUnsentDrafts } from '../redux/draftSelectors';

/** The number of the user's unsent drafts in each status. */
export function useDraftCounts() {
  const drafts = useSelector(selectUnsentDrafts);
  const countDrafts = (status) => drafts.filter((draft) => draft.status === status).length;

  return {
    rejected: countDrafts('rejected'),
    queued: countDrafts('queued'),
    editing: countDrafts('editing'),
  };
}
