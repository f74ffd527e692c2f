import { normalizeSearchText } from '@tenlo/domain/search';
import { useId, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../controls/inputs';
import { FieldMessage } from './FieldMessage';
import styles from './fields.module.css';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

/** Any number of `options` (`{ value, label }`). The field's value is the array of their values. */
export function ChecklistField({ name, label, searchLabel, options, validate, emptyView }) {
  const { t } = useTranslation();
  const messageId = useId();
  const [searchText, setSearchText] = useState('');
  const { field, fieldState } = useController({ name, rules: { validate } });
  const visibleOptions = options.filter((option) =>
    normalizeSearchText(option.label).includes(normalizeSearchText(searchText)),
  );

  function getCheckboxProps(values) {
    return {
      type: 'checkbox',
      checked: values.length > 0 && values.every((value) => field.value.includes(value)),
      onChange(event) {
        const otherValues = field.value.filter((value) => !values.includes(value));
        field.onChange(event.target.checked ? [...otherValues, ...values] : otherValues);
      },
    };
  }

  const checklist = (
    <div className={styles.checklist}>
      <label className={styles.selectAll}>
        <input
          ref={field.ref}
          disabled={visibleOptions.length === 0}
          {...getCheckboxProps(visibleOptions.map(({ value }) => value))}
        />
        <strong>
          {t(visibleOptions.length === 0 ? 'common.noMatch.title' : 'common.selectAll')}
        </strong>
        <span className={styles.hint}>
          {t('common.selectedCount', {
            selectedCount: field.value.length,
            totalCount: options.length,
          })}
        </span>
      </label>
      {visibleOptions.map((option) => (
        <label key={option.value} className={styles.option}>
          <input {...getCheckboxProps([option.value])} />
          {option.label}
        </label>
      ))}
    </div>
  );

  return (
    <fieldset className={styles.field} aria-describedby={messageId}>
      <legend className={styles.label}>{label}</legend>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchInput
          label={searchLabel}
          value={searchText}
          onChange={(event) => setSearchText(event.target.value)}
          onKeyDown={preventImplicitSubmit}
        />
      )}
      {options.length === 0 ? emptyView : checklist}
      <FieldMessage id={messageId} error={fieldState.error} />
    </fieldset>
  );
}

function preventImplicitSubmit(event) {
  if (event.key === 'Enter') event.preventDefault();
}
