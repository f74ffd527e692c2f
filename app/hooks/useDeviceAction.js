import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { invalidateDevices } from '../services/deviceQueries';
import { isMissingDeviceError } from '../utils/isMissingDeviceError';
import { useFailureToast } from './useFailureToast';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';
import { useVerification } from './useVerification';

// The screen was out of date, so repeating the request cannot succeed.
const FINAL_REASONS = ['permission_denied', 'command_pending', 'invalid_transition'];

// The verification step explains these, and the sheet returns only once that step has been passed.
const VERIFICATION_REASONS = ['face_check_required', 'store_session_required'];

/** A request that changes a device, and the state of the sheet that confirms it. */
export function useDeviceAction({ mutationFn, onSuccess }) {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const reportFailure = useFailureToast();
  const { resumeVerification } = useVerification();
  const [isOpen, setIsOpen] = useState(false);

  const { submit, isPending, error, reset } = useSubmit({
    mutationFn,
    async onSuccess(result) {
      await onSuccess(result);
      setIsOpen(false);
    },
    onError(failure) {
      haptics.playError();
      if (VERIFICATION_REASONS.includes(failure.reason)) resumeVerification();
      const isFinal = FINAL_REASONS.includes(failure.reason) || isMissingDeviceError(failure);
      if (isOpen && !isFinal) {
        // A small window cannot fit a field, the error and the keyboard.
        Keyboard.dismiss();
      } else {
        setIsOpen(false);
        reportFailure(failure);
      }
    },
  });

  function openSheet() {
    if (error) reset();
    setIsOpen(true);
  }

  function closeSheet() {
    setIsOpen(false);
    // The server may have applied a request whose response was lost.
    if (error) invalidateDevices(queryClient);
  }

  return {
    isOpen,
    isPending,
    error: VERIFICATION_REASONS.includes(error?.reason) ? null : error,
    submit,
    openSheet,
    closeSheet,
  };
}
