import { useQuery } from '@tanstack/react-query';
import { CODE_LENGTH, normalizeCode } from '@tenlo/domain/codes';
import { useState } from 'react';
import { useServices } from './useServices';

function parseCode(text) {
  // A pasted invitation link ends with its code.
  return normalizeCode(text.split('/invite/').pop()).slice(0, CODE_LENGTH);
}

/** Checks the code as soon as it is complete. */
export function useInvitation(initialCode = '') {
  const { authService } = useServices();
  const [code, setCode] = useState(parseCode(initialCode));

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['invitation', code],
    queryFn: () => authService.redeemInvitation(code),
    enabled: code.length === CODE_LENGTH,
    // Wrong codes count towards a limit that the whole store shares.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  return {
    code,
    changeCode: (text) => setCode(parseCode(text)),
    invitation: error ? undefined : data,
    error,
    isChecking: isFetching && !data,
    checkAgain: refetch,
  };
}
