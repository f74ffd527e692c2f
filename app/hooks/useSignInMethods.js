import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { requestEmailCode, signInWithPasskey } from '../redux/signInThunks';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

/** `registration` is `{ invitationCode, name }` when the sign-in also creates the account. */
export function useSignInMethods(registration) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { i18n } = useTranslation();
  const { passkeys } = useServices();

  const passkeySignIn = useSubmit({
    mutationFn: () => dispatch(signInWithPasskey(registration)),
    onMutate: () => codeRequest.reset(),
  });

  const codeRequest = useSubmit({
    mutationFn: (email) =>
      dispatch(requestEmailCode({ email, registration, locale: i18n.language })),
    onMutate: () => passkeySignIn.reset(),
    onSuccess: (_, email) => navigation.navigate('EmailCode', { email, registration }),
  });

  return { arePasskeysSupported: passkeys.isSupported(), passkeySignIn, codeRequest };
}
