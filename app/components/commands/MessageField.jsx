import { LIMITS } from '@tenlo/domain/limits';
import { countCharacters } from '@tenlo/domain/text';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common';

/** Has no `maxLength`, which would count an emoji twice and silently truncate pasted text. */
export function MessageField({ value, onChangeText }) {
  const { t } = useTranslation();
  const length = countCharacters(value);
  const excessLength = length - LIMITS.messageLength;

  return (
    <TextField
      autoFocus
      multiline
      label={t('commands.message.field')}
      placeholder={t('commands.message.placeholder')}
      hint={t('commands.message.length', { length, maxLength: LIMITS.messageLength })}
      error={excessLength > 0 && t('commands.message.tooLong', { count: excessLength })}
      autoComplete="off"
      value={value}
      onChangeText={onChangeText}
    />
  );
}
