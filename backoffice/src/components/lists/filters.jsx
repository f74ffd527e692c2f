import { useEffect, useEffectEvent, useState } from 'react';
import { SearchInput, Select } from '../controls/inputs';
import { ToggleGroup } from '../controls/ToggleGroup';
import styles from './filters.module.css';

const SEARCH_DEBOUNCE_MS = 250;
const ALL_VALUE = 'all';

export function FilterBar({ children }) {
  return (
    <div className={styles.bar} role="search">
      {children}
    </div>
  );
}

export function SearchFilter({ label, value, onChange }) {
  // Null whenever the URL has caught up, so the field also follows Back and "Clear filters".
  const [pendingText, setPendingText] = useState(null);

  const commitText = useEffectEvent(() => {
    onChange(pendingText);
    setPendingText(null);
  });

  useEffect(() => {
    if (pendingText === null) return;
    const timer = setTimeout(commitText, SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return (
    <SearchInput
      label={label}
      value={pendingText ?? value}
      onChange={(event) => setPendingText(event.target.value)}
    />
  );
}

/** `options` are `{ value, label }`. The empty value means no filter and reads `allLabel`. */
export function SelectFilter({ label, allLabel, options, value, onChange }) {
  return (
    <Select
      aria-label={label}
      data-active={value !== ''}
      emptyLabel={allLabel}
      options={options}
      value={value}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}

export function ChipFilter({ label, allLabel, options, value, onChange }) {
  return (
    <ToggleGroup
      variant="chips"
      label={label}
      options={[{ value: ALL_VALUE, label: allLabel }, ...options]}
      value={value || ALL_VALUE}
      onChange={(nextValue) => onChange(nextValue === ALL_VALUE ? '' : nextValue)}
    />
  );
}
