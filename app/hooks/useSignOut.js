import { useDispatch, useSelector } from 'react-redux';
import { selectUnsentDraftCount } from '../redux/draftSelectors';
import { deleteOwnDrafts } from '../redux/draftThunks';
import { endSession } from '../redux/sessionThunks';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

/** The three ways in which a user ends their own session. */
export function useSignOut() {
  const dispatch = useDispatch();
  const { accountService, authService } = useServices();

  return {
    unsentDraftCount: useSelector(selectUnsentDraftCount),
    // The phone forgets the token at once, whether or not the server can be told.
    signOut: () => Promise.allSettled([authService.deleteSession(), dispatch(endSession(null))]),
    revocation: useSubmit({
      mutationFn: accountService.revokeFaceConsent,
      onSuccess: () => dispatch(endSession('revoked')),
    }),
    deletion: useSubmit({
      mutationFn: accountService.requestDeletion,
      onSuccess: () =>
        Promise.allSettled([dispatch(deleteOwnDrafts()), dispatch(endSession('deleted'))]),
    }),
  };
}
