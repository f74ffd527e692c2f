import { useNavigation } from '@react-navigation/native';
import { EMAIL_CODE_LENGTH } from '@tenlo/domain/access';
import { SECOND_MS } from '@tenlo/domain/durations';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { requestEmailCode, signInWithEmailCode } from '../redux/signInThunks';
import { codeRequestClosed, selectCodeRequest } from '../redux/slices/session';
import { showToast } from '../utils/showToast';
import { useCountdown, useRetryCountdown } from './useCountdown';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

const RESEND_DELAY_MS = 30 * SECOND_MS;

const isCodeRejection = (error) => ['code_invalid', 'code_expired'].includes(error?.reason);

// A disabled account, an address in use or a closed invitation: no other code can succeed.
const FINAL_STATUSES = [403, 409, 410];

/** Submits the code as soon as it is complete, and clears it if the server rejects it. */
export function useEmailCode({ email, registration }) {
  const dispatch = useDispatch();
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [code, setCode] = useState('');
  const sentAt = useSelector(selectCodeRequest)?.sentAt ?? 0;

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(codeRequestClosed())),
    [dispatch, navigation],
  );

  const verification = useSubmit({
    mutationFn: (digits) => dispatch(signInWithEmailCode({ email, code: digits, registration })),
    onMutate: () => resend.reset(),
    onError(error) {
      haptics.playError();
      if (isCodeRejection(error)) setCode('');
    },
  });

  const resend = useSubmit({
    mutationFn: () => dispatch(requestEmailCode({ email, registration, locale: i18n.language })),
    onMutate: () => verification.reset(),
    onSuccess() {
      setCode('');
      showToast({ title: t('auth.code.resent') });
    },
  });

  function changeCode(text) {
    const digits = text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
    setCode(digits);
    if (digits !== code && digits.length === EMAIL_CODE_LENGTH) verification.submit(digits);
  }

  const lastError = verification.error ?? resend.error;
  const rateLimitSeconds = useRetryCountdown(lastError?.details);
  const resendSeconds = useCountdown(sentAt + RESEND_DELAY_MS);

  return {
    code,
    changeCode,
    error: lastError,
    isErrorFinal: FINAL_STATUSES.includes(lastError?.status),
    isCodeRejected: isCodeRejection(lastError) && code === '',
    canVerify: code.length === EMAIL_CODE_LENGTH && rateLimitSeconds === 0,
    verifyCode: () => verification.submit(code),
    isVerifying: verification.isPending,
    resendCode: resend.submit,
    isResending: resend.isPending,
    resendSeconds: Math.max(resendSeconds, rateLimitSeconds),
  };
}
