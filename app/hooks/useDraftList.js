import { useSelector } from 'react-redux';
import { selectConfirmations, selectUnsentDrafts } from '../redux/draftSelectors';

/** The user's drafts, rejected ones first, and the devices confirmed since the launch. */
export function useDraftList() {
  const drafts = useSelector(selectUnsentDrafts);
  const confirmations = useSelector(selectConfirmations);

  return {
    drafts: [
      ...drafts.filter(({ status }) => status === 'rejected'),
      ...drafts.filter(({ status }) => status !== 'rejected'),
    ],
    confirmedDevices: confirmations.map(({ device }) => device),
  };
}
