import { useQuery, useQueryClient } from '@tanstack/react-query';
import { LIFETIMES_MS, SECOND_MS } from '@tenlo/domain/durations';
import { useEffect, useEffectEvent, useState } from 'react';
import { storeDisconnection } from '../services/deviceQueries';
import { useDeviceQueryOptions } from './useDeviceQueryOptions';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/**
 * The state of the sheet that connects a phone. `stage` is `warning` (a new code would detach the
 * phone), `code` or `connected`. `code` is `{ activationCode, deadline }`, or null while none is valid.
 */
export function useActivation(device) {
  const queryClient = useQueryClient();
  const { deviceService, haptics } = useServices();
  const buildDeviceQuery = useDeviceQueryOptions();
  const isVisible = useIsScreenVisible();
  const [isOpen, setIsOpen] = useState(false);
  const [needsConfirmation, setNeedsConfirmation] = useState(false);
  const [code, setCode] = useState(null);

  const getRefetchInterval = ({ state }) => isOpen && !state.data?.connectedAt && POLL_INTERVAL_MS;
  const deviceQuery = useQuery(buildDeviceQuery(device.id, getRefetchInterval));
  // `device` can be one render behind a read that has just finished.
  const isConnected = (deviceQuery.data ?? device).connectedAt !== null;

  const readDevice = async () => (await deviceQuery.refetch({ throwOnError: true })).data;

  const { submit, isPending, error, reset } = useSubmit({
    async mutationFn() {
      setCode(null);
      // The phone may have connected since the device was read, and a new code would detach it.
      if (!needsConfirmation && (await readDevice()).connectedAt) return;
      // Counted on this phone's clock, which can differ from the server's.
      const deadline = Date.now() + LIFETIMES_MS.activationCode;
      const { activationCode } = await deviceService.issueActivationCode(device.id);
      if (needsConfirmation) await storeDisconnection(queryClient, device);
      setCode({ activationCode, deadline });
      setNeedsConfirmation(false);
    },
    onError: () => haptics.playError(),
  });

  const renewCode = useEffectEvent(submit);
  const renewalDeadline = isOpen && isVisible && !isConnected && code?.deadline;
  useEffect(() => {
    if (!renewalDeadline) return undefined;
    const timer = setTimeout(() => renewCode(), Math.max(0, renewalDeadline - Date.now()));
    return () => clearTimeout(timer);
  }, [renewalDeadline]);

  const connectedStage = needsConfirmation ? 'warning' : 'connected';
  const stage = isConnected ? connectedStage : 'code';
  useEffect(() => {
    if (isOpen && stage === 'connected') haptics.playSuccess();
  }, [isOpen, stage, haptics]);

  function openSheet() {
    if (error) reset();
    setNeedsConfirmation(isConnected);
    setIsOpen(true);
    if (!isConnected && !code) submit();
  }

  function closeSheet() {
    if (!isPending) setIsOpen(false);
  }

  return {
    isOpen,
    stage,
    code,
    isPending,
    error,
    openSheet,
    closeSheet,
    issueCode: submit,
  };
}
