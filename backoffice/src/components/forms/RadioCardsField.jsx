import { useId } from 'react';
import { useController } from 'react-hook-form';
import { Summary } from '../display/Summary';
import { FieldMessage } from './FieldMessage';
import styles from './fields.module.css';

/** `options` are `{ value, label, description }`. */
export function RadioCardsField({ name, label, hint, options }) {
  const messageId = useId();
  const { field, fieldState } = useController({ name });

  return (
    <fieldset className={styles.field} aria-describedby={messageId}>
      <legend className={styles.label}>{label}</legend>
      <div className={styles.cards}>
        {options.map((option) => (
          <label key={option.value} className={styles.card}>
            <input
              type="radio"
              name={name}
              value={option.value}
              checked={field.value === option.value}
              tabIndex={field.value === option.value ? 0 : -1}
              onChange={field.onChange}
            />
            <Summary title={option.label} detail={option.description} />
          </label>
        ))}
      </div>
      <FieldMessage id={messageId} error={fieldState.error} hint={hint} />
    </fieldset>
  );
}
