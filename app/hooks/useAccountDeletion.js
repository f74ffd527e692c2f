import { useDispatch } from 'react-redux';
import { deleteOwnDrafts } from '../redux/draftThunks';
import { endSession } from '../redux/sessionThunks';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

export function useAccountDeletion() {
  const dispatch = useDispatch();
  const { accountService } = useServices();
  return useSubmit({
    mutationFn: accountService.requestDeletion,
    onSuccess: () =>
      Promise.allSettled([dispatch(deleteOwnDrafts()), dispatch(endSession('deleted'))]),
  });
}
