import { useSearchParams } from 'react-router';

/** Keeps the filters `names` in the query string. An absent filter is the empty string. */
export function useUrlFilters(names) {
  const [searchParams, setSearchParams] = useSearchParams();
  const values = Object.fromEntries(names.map((name) => [name, searchParams.get(name) ?? '']));

  function setFilter(name, value) {
    // `searchParams` is one render behind when two filters change in quick succession.
    const nextParams = new URLSearchParams(window.location.search);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setSearchParams(nextParams, { replace: true, preventScrollReset: true, flushSync: true });
  }

  return {
    values,
    isActive: Object.values(values).some(Boolean),
    clearFilters: () => setSearchParams({}),
    getControlProps: (name) => ({
      value: values[name],
      onChange: (value) => setFilter(name, value),
    }),
  };
}
