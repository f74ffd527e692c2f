import axios from 'axios';

/** Every method resolves to `{ status, headers, body }` for any status. A binary body is a Buffer. */
export function createHttpClient(baseUrl, { token, headers: defaultHeaders, httpsAgent } = {}) {
  const instance = axios.create({
    baseURL: baseUrl,
    adapter: 'http',
    httpsAgent,
    proxy: false,
    maxRedirects: 0,
    responseType: 'arraybuffer',
    validateStatus: null,
    headers: {
      'content-type': 'application/json',
      authorization: token && `Bearer ${token}`,
      ...defaultHeaders,
    },
  });

  async function sendRequest(method, url, data, headers) {
    const response = await instance.request({ method, url, data, headers });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    const body = isJson ? JSON.parse(response.data) : response.data;
    return { status: response.status, headers: response.headers, body };
  }

  return {
    sendRequest,
    get: (url, headers) => sendRequest('GET', url, undefined, headers),
    post: (url, body, headers) => sendRequest('POST', url, body, headers),
    put: (url, body, headers) => sendRequest('PUT', url, body, headers),
    patch: (url, body, headers) => sendRequest('PATCH', url, body, headers),
    delete: (url, headers) => sendRequest('DELETE', url, undefined, headers),
  };
}

/** For set-up steps: returns the body of a 2xx response and throws on any other. */
export async function requireSuccess(pendingResponse) {
  const { status, body } = await pendingResponse;
  if (status >= 300) {
    throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
