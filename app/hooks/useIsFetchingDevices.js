import { useIsFetching } from '@tanstack/react-query';
import { deviceKeys } from '../services/deviceQueries';

export function useIsFetchingDevices() {
  return useIsFetching({ queryKey: deviceKeys.all }) > 0;
}
