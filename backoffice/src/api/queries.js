import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { sendRequest } from './sendRequest';

export function useResource(path, { query, ...options } = {}) {
  return useQuery({
    queryKey: [path, 'resource', query],
    queryFn: () => sendRequest('GET', path, { query }),
    ...options,
  });
}

/** `data` has the first page's fields, and `rows`: the `listName` arrays of the loaded pages. */
export function usePagedList(path, { listName, query, ...options }) {
  return useInfiniteQuery({
    queryKey: [path, 'pages', query],
    queryFn: ({ pageParam }) =>
      sendRequest('GET', path, { query: { ...query, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ ...pages[0], rows: pages.flatMap((page) => page[listName]) }),
    placeholderData: keepPreviousData,
    ...options,
  });
}
