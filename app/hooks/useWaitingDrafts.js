import { useSelector } from 'react-redux';
import { selectWaitingDrafts } from '../redux/draftSelectors';

export function useWaitingDrafts() {
  return useSelector(selectWaitingDrafts);
}
