import { LIMITS } from '@tenlo/domain/limits';
import { countCharacters } from '@tenlo/domain/text';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { motion } from '../../constants/tokens';
import { TextField } from '../common';

/** Has no `maxLength`, which would count an emoji twice and silently truncate pasted text. */
export function MessageField({ value, onChangeText }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const length = countCharacters(value);
  const excessLength = length - LIMITS.messageLength;

  // On Android, `autoFocus` runs before the sheet's window has focus, and opens no keyboard.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current.focus(), motion.sheetMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <TextField
      ref={inputRef}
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
