import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { IconButton, TopBar } from '../common';

/**
 * The header of a step that cannot be skipped. It leads to the privacy actions and sign-out, and
 * Android's Back leaves the app instead of uncovering the screens under the step.
 */
export function AccountBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useHardwareBack(() => BackHandler.exitApp());

  return (
    <TopBar
      action={
        <IconButton
          icon="person-outline"
          label={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      }
    />
  );
}
