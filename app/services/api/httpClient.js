import { SECOND_MS } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Each method resolves with the response body or rejects with an ApiError, which `onError` sees
 * first. A request that outlives its sign-in rejects as `cancelled`, so its result changes nothing.
 */
export function createHttpClient({ apiUrl, getToken, onError }) {
  const instance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function getAuthorizationHeaders() {
    const token = getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  function assertTokenUnchanged(token, url) {
    if (getToken() !== token) {
      throw new ApiError('cancelled', `The token changed during the request to ${url}`);
    }
  }

  async function sendRequest(config) {
    const token = getToken();
    const headers = { ...getAuthorizationHeaders(), ...config.headers };

    let response;
    try {
      response = await instance.request({ ...config, headers });
    } catch (requestError) {
      assertTokenUnchanged(token, config.url);
      const error = convertToApiError(requestError);
      onError(error);
      throw error;
    }
    assertTokenUnchanged(token, config.url);
    return response.data;
  }

  return {
    get: (url, config) => sendRequest({ ...config, method: 'get', url }),
    delete: (url, config) => sendRequest({ ...config, method: 'delete', url }),
    post: (url, data = {}, config) => sendRequest({ ...config, method: 'post', url, data }),
    put: (url, data, config) => sendRequest({ ...config, method: 'put', url, data }),
    patch: (url, data, config) => sendRequest({ ...config, method: 'patch', url, data }),
    /** An expo-image `source` for a route that needs the bearer token. */
    getImageSource: (url) => ({ uri: `${apiUrl}${url}`, headers: getAuthorizationHeaders() }),
  };
}

function convertToApiError(error) {
  if (axios.isCancel(error)) return new ApiError('cancelled', error.message);
  if (!error.response) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error', error.message);
  }
  // A response without a reason comes from a proxy or a captive portal, not from the API.
  if (!error.response.data?.reason) return new ApiError('service_unavailable', error.message);

  const { reason, message, ...details } = error.response.data;
  return new ApiError(reason, message, details);
}
