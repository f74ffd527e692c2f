import { useResource } from '../../api/queries';

/** `data` is every store of the company as `{ value, label }`. */
export function useStoreOptions() {
  return useResource('/stores/names', {
    select: ({ stores }) => stores.map(({ id, name }) => ({ value: id, label: name })),
  });
}
