import { createHandler } from './dom.js';

const POLL_INTERVAL_MS = 1000;

/** Calls a route under /dev. Rejects with the server's message on an error status. */
export async function sendRequest(method, path, body) {
  const response = await fetch(`/dev${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).catch(() => {
    throw new Error('The dev server is not responding. Is it running?');
  });
  const responseBody = response.status === 204 ? null : await response.json();
  if (!response.ok) throw new Error(responseBody.message);
  return responseBody;
}

/** Calls `renderData` whenever the result of `loadData` changes. Returns a function that polls now. */
export function startPolling(loadData, renderData) {
  let renderedJson;
  const refreshData = createHandler(async () => {
    const data = await loadData();
    const json = JSON.stringify(data);
    if (json !== renderedJson) renderData(data);
    renderedJson = json;
  });
  refreshData();
  setInterval(refreshData, POLL_INTERVAL_MS);
  return refreshData;
}
