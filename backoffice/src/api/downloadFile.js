import { buildApiUrl, sendRequest } from './sendRequest';

/**
 * Has the browser stream the response to disk. A page cannot observe a failed download, so this
 * first checks the session, and throws an ApiError when it has ended or the server is unreachable.
 */
export async function downloadFile(path, query) {
  await sendRequest('GET', '/session');
  const link = document.createElement('a');
  link.href = buildApiUrl(path, query);
  link.download = '';
  link.click();
}
