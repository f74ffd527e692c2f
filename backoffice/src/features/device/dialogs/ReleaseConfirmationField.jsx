import { RELEASE_CONFIRMATION_WORD, isReleaseConfirmed } from '@tenlo/domain/commands';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';

export function ReleaseConfirmationField() {
  const { t } = useTranslation();

  return (
    <TextField
      name="confirmation"
      label={t('commands.confirmationLabel', { word: RELEASE_CONFIRMATION_WORD })}
      autoCapitalize="characters"
      spellCheck={false}
      validate={(text) => isReleaseConfirmed(text) || 'validation.confirmationWord'}
    />
  );
}
