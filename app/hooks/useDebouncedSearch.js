import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DEBOUNCE_MS = 300;

/**
 * Returns the props of a SearchField. `onSearch`, which must be stable, gets the trimmed text after
 * a pause in typing, and at once when the field is cleared or the return key is pressed.
 */
export function useDebouncedSearch(onSearch) {
  const [value, setValue] = useState('');
  const scheduleSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);

  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function onChangeText(text) {
    setValue(text);
    scheduleSearch(text.trim());
    if (text === '') scheduleSearch.flush();
  }

  return { value, onChangeText, onSubmitEditing: scheduleSearch.flush };
}
