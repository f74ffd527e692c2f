export const deviceKeys = {
  all: ['devices'],
  lists: ['devices', 'list'],
  list: (filter) => ['devices', 'list', filter],
  detail: (deviceId) => ['devices', 'detail', deviceId],
  commands: (deviceId) => ['devices', 'commands', deviceId],
};

/** The `useInfiniteQuery` options for a route that answers with `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

/** The focused screen reads its data again at once, and the others when they regain focus. */
export function invalidateDevices(queryClient) {
  return queryClient.invalidateQueries({ queryKey: deviceKeys.all });
}
