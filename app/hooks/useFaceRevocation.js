import { useDispatch } from 'react-redux';
import { endSession } from '../redux/sessionThunks';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

export function useFaceRevocation() {
  const dispatch = useDispatch();
  const { accountService } = useServices();
  return useSubmit({
    mutationFn: accountService.revokeFaceConsent,
    onSuccess: () => dispatch(endSession('revoked')),
  });
}
