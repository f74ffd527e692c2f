import { useSelector } from 'react-redux';
import { selectConfirmations, selectUnsentDrafts } from '../redux/draftSelectors';
import { useSession } from './useSession';

/** The user's drafts, rejected ones first, and this store's devices confirmed since the launch. */
export function useDraftList() {
  const { store } = useSession();
  const drafts = useSelector(selectUnsentDrafts);
  const confirmations = useSelector(selectConfirmations);

  return {
    drafts: [
      ...drafts.filter(({ status }) => status === 'rejected'),
      ...drafts.filter(({ status }) => status !== 'rejected'),
    ],
    confirmedDevices: confirmations
      .map(({ device }) => device)
      .filter(({ storeId }) => storeId === store.id),
  };
}
