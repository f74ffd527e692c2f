import { useId } from 'react';
import { useController } from 'react-hook-form';
import { Select } from '../controls/inputs';
import { FieldMessage } from './FieldMessage';
import styles from './fields.module.css';

export function SelectField({ name, label, placeholder, options }) {
  const inputId = useId();
  const messageId = useId();
  const { field, fieldState } = useController({
    name,
    rules: { required: 'validation.chooseOne' },
  });

  return (
    <div className={styles.field}>
      <label className={styles.label} htmlFor={inputId}>
        {label}
      </label>
      <Select
        id={inputId}
        aria-invalid={fieldState.invalid}
        aria-describedby={messageId}
        emptyLabel={placeholder}
        options={options}
        {...field}
      />
      <FieldMessage id={messageId} error={fieldState.error} />
    </div>
  );
}
