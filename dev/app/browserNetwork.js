const PROBE_INTERVAL_MS = 500;

/**
 * Online means that the API's health check answers. NetInfo trusts `navigator.onLine`, which is
 * false on a machine with no network although a server on localhost still answers.
 */
export function createBrowserNetwork(apiUrl) {
  const changes = new EventTarget();
  let isOnline = true;

  async function probeApi() {
    const response = await fetch(`${apiUrl}/health`, { method: 'HEAD' }).catch(() => null);
    isOnline = Boolean(response?.ok);
    changes.dispatchEvent(new Event('change'));
  }

  window.addEventListener('online', probeApi);
  window.addEventListener('offline', probeApi);
  setInterval(() => {
    if (!isOnline || !navigator.onLine) probeApi();
  }, PROBE_INTERVAL_MS);
  probeApi();

  return {
    isOnline: () => isOnline,

    subscribe(listener) {
      changes.addEventListener('change', listener);
      return () => changes.removeEventListener('change', listener);
    },
  };
}
