import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { isPendingCommand } from '../utils/commandStates';
import { useDeviceQuery } from './useDeviceQuery';
import { usePollInterval } from './usePollInterval';

/**
 * Returns a stable function that opens one of `devices`. A user who issues a command and comes
 * straight back sees its outcome in the row: that one device is polled, and the list is not.
 */
export function useDeviceNavigation(devices) {
  const navigation = useNavigation();
  const getPollInterval = usePollInterval();
  const [openedDeviceId, setOpenedDeviceId] = useState(null);

  const polledDevice = devices.find(
    ({ id, lastStatusCommand }) => id === openedDeviceId && isPendingCommand(lastStatusCommand),
  );
  useDeviceQuery(polledDevice?.id, () => getPollInterval(polledDevice?.lastStatusCommand));

  return useCallback(
    (deviceId) => {
      Keyboard.dismiss();
      setOpenedDeviceId(deviceId);
      navigation.navigate('DeviceDetail', { deviceId });
    },
    [navigation],
  );
}
