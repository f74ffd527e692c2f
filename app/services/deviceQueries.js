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

const EMPTY_HISTORY = { pages: [{ commands: [], nextCursor: null }], pageParams: [null] };

/** Joins the arrays named `field` in the pages of an infinite query's `data`. */
export function flattenPages(data, field) {
  return data?.pages.flatMap((page) => page[field]) ?? [];
}

export function keepFirstPage(data) {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function replaceItem(data, field, newItem) {
  const pages = data.pages.map((page) => ({
    ...page,
    [field]: page[field].map((item) => (item.id === newItem.id ? newItem : item)),
  }));
  return { ...data, pages };
}

/** The focused screen reads its data again at once, and the others when they regain focus. */
export function invalidateDevices(queryClient) {
  return queryClient.invalidateQueries({ queryKey: deviceKeys.all });
}

export function invalidateLists(queryClient) {
  return queryClient.invalidateQueries({ queryKey: deviceKeys.lists });
}

/** Returns `{ queryKey, device, updatedAt }` for each list that has the device, newest first. */
export function findListEntries(queryClient, deviceId) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: deviceKeys.lists })
    .map(({ queryKey, state }) => ({
      queryKey,
      device: flattenPages(state.data, 'devices').find(({ id }) => id === deviceId),
      updatedAt: state.dataUpdatedAt,
    }))
    .filter(({ device }) => device)
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Updates the rows of `device`. A new status also changes the counts and the filtered lists. */
export function updateListedDevice(queryClient, device) {
  const entries = findListEntries(queryClient, device.id);
  // setQueryData clears a query's invalidation.
  const needsRefetch = entries.some(
    (entry) =>
      entry.device.status !== device.status ||
      queryClient.getQueryState(entry.queryKey).isInvalidated,
  );
  for (const { queryKey, updatedAt } of entries) {
    queryClient.setQueryData(queryKey, (data) => replaceItem(data, 'devices', device), {
      updatedAt,
    });
  }
  if (needsRefetch) invalidateLists(queryClient);
}

/** Shows an issued or cancelled `command` in its history at once, then reads the device again. */
export async function storeCommand(queryClient, command) {
  // A response that is still in flight predates the command.
  await queryClient.cancelQueries({ queryKey: deviceKeys.all });
  queryClient.setQueryData(deviceKeys.commands(command.deviceId), (data = EMPTY_HISTORY) => {
    const isListed = flattenPages(data, 'commands').some(({ id }) => id === command.id);
    if (isListed) return replaceItem(data, 'commands', command);
    const [firstPage, ...otherPages] = data.pages;
    const commands = [command, ...firstPage.commands];
    return { ...data, pages: [{ ...firstPage, commands }, ...otherPages] };
  });
  invalidateDevices(queryClient);
}

/** Shows `device` as disconnected, which it is from the moment that a new activation code exists. */
export async function storeDisconnection(queryClient, device) {
  const queryKey = deviceKeys.detail(device.id);
  // A response that is still in flight predates the code.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data = device) => ({ ...data, connectedAt: null }));
  invalidateLists(queryClient);
}
