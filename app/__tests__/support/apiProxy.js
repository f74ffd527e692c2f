import { once } from 'node:events';
import http from 'node:http';

/**
 * A loopback proxy between the app and the API, which records requests and injects faults. A
 * `route` is `'POST /devices'` or a RegExp for such a string, without the query.
 */
export async function startApiProxy(targetUrl) {
  const requests = [];
  const interceptors = new Set();

  function forwardRequest(request, onResponse) {
    const { method, headers, url } = request;
    const upstream = http.request(
      `${targetUrl}${url}`,
      { method, headers, agent: false },
      onResponse,
    );
    upstream.on('error', () => request.socket.destroy());
    request.pipe(upstream);
  }

  const server = http.createServer((request, response) => {
    const requestRoute = `${request.method} ${request.url.split('?')[0]}`;
    requests.push({ route: requestRoute, url: request.url, headers: request.headers });
    const interceptor = [...interceptors].findLast(({ route }) =>
      matchesRoute(route, requestRoute),
    );
    if (interceptor) interceptor.handleRequest(request, response);
    else forwardRequest(request, (apiResponse) => relayResponse(apiResponse, response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Returns the function that removes the interceptor, as does each fault below. */
  function addInterceptor(route, handleRequest) {
    const interceptor = { route, handleRequest };
    interceptors.add(interceptor);
    return () => interceptors.delete(interceptor);
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,

    getRequests: (route) => requests.filter((request) => matchesRoute(route, request.route)),

    dropRequests: (route) => addInterceptor(route, (request) => request.socket.destroy()),

    dropResponses: (route) =>
      addInterceptor(route, (request) => forwardRequest(request, () => request.socket.destroy())),

    stubResponses: (route, status, body) =>
      addInterceptor(route, (request, response) => {
        response
          .writeHead(status, { 'Content-Type': 'application/json' })
          .end(JSON.stringify(body));
      }),

    /** The API handles each request at once; the app gets the responses on removal. */
    holdResponses(route) {
      let releaseResponses;
      const release = new Promise((resolve) => (releaseResponses = resolve));
      const removeInterceptor = addInterceptor(route, (request, response) =>
        forwardRequest(request, (apiResponse) =>
          release.then(() => relayResponse(apiResponse, response)),
        ),
      );
      return () => {
        removeInterceptor();
        releaseResponses();
      };
    },

    /** Lets `handleRequest` decide the outcome of each request with the functions that it receives. */
    interceptRequests: (route, handleRequest) =>
      addInterceptor(route, (request, response) =>
        handleRequest({
          forwardToApi: () => new Promise((resolve) => forwardRequest(request, resolve)),
          relayToApp: (apiResponse) => relayResponse(apiResponse, response),
          sendStatus: (status, body) => response.writeHead(status).end(JSON.stringify(body)),
          dropConnection: () => request.socket.destroy(),
        }),
      ),

    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

function matchesRoute(route, requestRoute) {
  return route instanceof RegExp ? route.test(requestRoute) : route === requestRoute;
}

function relayResponse(apiResponse, response) {
  apiResponse.pipe(response.writeHead(apiResponse.statusCode, apiResponse.headers));
}
