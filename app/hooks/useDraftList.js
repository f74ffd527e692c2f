import { useSelector } from 'react-redux';
import { selectStoreConfirmations, selectUnsentDrafts } from '../redux/draftSelectors';
import { useMarkConfirmationsSeen } from './useMarkConfirmationsSeen';

/** The user's drafts, rejected ones first, and this store's recently confirmed devices. */
export function useDraftList() {
  const drafts = useSelector(selectUnsentDrafts);
  const confirmations = useSelector(selectStoreConfirmations);
  useMarkConfirmationsSeen();

  return {
    drafts: [
      ...drafts.filter(({ status }) => status === 'rejected'),
      ...drafts.filter(({ status }) => status !== 'rejected'),
    ],
    confirmedDevices: confirmations.map(({ device }) => device),
  };
}
