import { useSelector } from 'react-redux';
import { selectUnsentDraftCount } from '../redux/draftSelectors';

export function useUnsentDraftCount() {
  return useSelector(selectUnsentDraftCount);
}
