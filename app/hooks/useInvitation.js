import { useQuery } from '@tanstack/react-query';
import { CODE_LENGTH } from '@tenlo/domain/codes';
import { useState } from 'react';
import { parseInvitationCode } from '../utils/parseInvitationCode';
import { useServices } from './useServices';

/** Checks the code as soon as it is complete. */
export function useInvitation(initialCode = '') {
  const { authService } = useServices();
  const [code, setCode] = useState(parseInvitationCode(initialCode));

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
    changeCode: (text) => setCode(parseInvitationCode(text)),
    invitation: error ? undefined : data,
    error,
    isChecking: isFetching && !data,
    recheckCode: refetch,
  };
}
