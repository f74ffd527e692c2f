import { SECOND_MS } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';

const API_PATH = '/admin/api';
const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

/** Parameters of `query` with an empty value are left out. */
export function buildApiUrl(path, query = {}) {
  const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value)).toString();
  return search ? `${API_PATH}${path}?${search}` : `${API_PATH}${path}`;
}

/** Sends `body` as JSON, or `csvBytes` unchanged. Resolves to the response body or throws an ApiError. */
export async function sendRequest(method, path, options = {}) {
  const { query, body, csvBytes, headers, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const contentType = csvBytes ? 'text/csv' : body && 'application/json';

  const { response, text } = await fetchText(buildApiUrl(path, query), {
    method,
    headers: contentType ? { ...headers, 'content-type': contentType } : headers,
    body: csvBytes ?? JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  });

  if (response.status === 204) return null;
  // A proxy in front of a stopped server answers with its own HTML page.
  if (!response.headers.get('content-type')?.startsWith('application/json')) {
    throw new ApiError(
      'service_unavailable',
      `${method} ${path} returned status ${response.status} without JSON`,
    );
  }

  const responseBody = JSON.parse(text);
  if (response.ok) return responseBody;
  const { reason, message, ...details } = responseBody;
  throw new ApiError(reason, message, details);
}

async function fetchText(url, request) {
  try {
    const response = await fetch(url, request);
    return { response, text: await response.text() };
  } catch (cause) {
    const reason = request.signal.aborted ? 'timeout' : 'network_error';
    throw new ApiError(reason, `${request.method} ${url} received no response`, { cause });
  }
}
