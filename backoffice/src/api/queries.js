import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@tenlo/domain/durations';
import { sendRequest } from './sendRequest';

/** Polling stops while the tab is hidden. */
export const POLL_INTERVAL_MS = 3 * SECOND_MS;
export const PANEL_PAGE_SIZE = 5;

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
