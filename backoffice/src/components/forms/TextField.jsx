import { countCharacters } from '@tenlo/domain/text';
import { useId } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from '../controls/inputs';
import { FieldMessage } from './FieldMessage';
import styles from './fields.module.css';

/**
 * `validate(text)` returns true, or the translation key of an error. Text over `maxLength` is
 * refused rather than cut off, so a paste loses nothing.
 */
export function TextField({
  name,
  label,
  hint,
  isOptional,
  maxLength,
  errorValues,
  validate,
  ...inputProps
}) {
  const { t } = useTranslation();
  const inputId = useId();
  const messageId = useId();

  function validateText(text) {
    const characterCount = countCharacters(text);
    if (characterCount === 0) return isOptional || 'validation.required';
    if (characterCount > maxLength) return 'validation.tooLong';
    return validate?.(text);
  }

  const { field, fieldState } = useController({ name, rules: { validate: validateText } });

  return (
    <div className={styles.field}>
      <div className={styles.labelRow}>
        <label className={styles.label} htmlFor={inputId}>
          {label}
        </label>
        {isOptional && <span className={styles.hint}>{t('common.optional')}</span>}
        {inputProps.rows && maxLength && (
          <span className={styles.hint}>
            {countCharacters(field.value)}/{maxLength}
          </span>
        )}
      </div>
      <TextInput
        id={inputId}
        required={!isOptional}
        aria-invalid={fieldState.invalid}
        aria-describedby={messageId}
        {...field}
        {...inputProps}
      />
      <FieldMessage
        id={messageId}
        error={fieldState.error}
        errorValues={{ maxLength, ...errorValues }}
        hint={hint}
      />
    </div>
  );
}

export function FieldRow({ children }) {
  return <div className={styles.row}>{children}</div>;
}
