import { useDispatch } from 'react-redux';
import { endSession } from '../redux/sessionThunks';
import { useServices } from './useServices';

/** Returns the function that deletes the token at once, whether or not the server can be told. */
export function useSignOut() {
  const dispatch = useDispatch();
  const { authService } = useServices();
  return () => Promise.allSettled([authService.deleteSession(), dispatch(endSession(null))]);
}
