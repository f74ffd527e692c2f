const STORAGE_KEY = 'previewState';

/** Reads the state that the dev console and tests script. Offline, the last one stays in force. */
export function createPreviewStateClient(apiUrl) {
  const url = `${apiUrl}/dev/preview`;

  return {
    async readState() {
      try {
        const state = await (await fetch(url)).json();
        localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...state, barcode: null }));
        return state;
      } catch {
        return JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? { cameraPermission: 'granted' };
      }
    },

    updateState: (changes) =>
      fetch(url, {
        method: 'PATCH',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(changes),
      }),
  };
}
