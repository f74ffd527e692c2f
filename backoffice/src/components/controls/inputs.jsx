import { LIMITS } from '@tenlo/domain/limits';
import { chevronDown, searchOutline } from 'ionicons/icons';
import { Icon } from '../display/Icon';
import styles from './inputs.module.css';

export function TextInput({ rows, ...props }) {
  const Element = rows ? 'textarea' : 'input';
  return <Element className={styles.input} rows={rows} autoComplete="off" {...props} />;
}

export function SearchInput({ label, ...props }) {
  return (
    <div className={styles.search}>
      <Icon icon={searchOutline} className={styles.adornment} />
      <TextInput
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={LIMITS.searchLength}
        {...props}
      />
    </div>
  );
}

/** `options` are `{ value, label }`. `emptyLabel` adds a first option with the empty value. */
export function Select({ emptyLabel, options, ...props }) {
  return (
    <SelectFrame>
      <select className={styles.input} {...props}>
        {emptyLabel && <option value="">{emptyLabel}</option>}
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </SelectFrame>
  );
}

/** A button with the look of a Select, for a popover that holds the options. */
export function SelectButton(props) {
  return (
    <SelectFrame>
      <button type="button" className={styles.input} {...props} />
    </SelectFrame>
  );
}

function SelectFrame({ children }) {
  return (
    <div className={styles.select}>
      {children}
      <Icon icon={chevronDown} size="small" className={styles.adornment} />
    </div>
  );
}
