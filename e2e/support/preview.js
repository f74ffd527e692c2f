import path from 'node:path';
import { PREVIEW_DIRECTORY } from './paths.js';

/** No server listens here: `servePreview` answers from disk, so the app also restarts offline. */
export const PREVIEW_ORIGIN = 'http://localhost:8081';

export async function servePreview(context, apiUrl) {
  await context.addInitScript((port) => (globalThis.DEV_API_PORT = port), new URL(apiUrl).port);
  await context.route(`${PREVIEW_ORIGIN}/**`, (route, request) => {
    const file = request.isNavigationRequest()
      ? 'index.html'
      : decodeURIComponent(new URL(request.url()).pathname);
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, file) });
  });
}

/** Changes the system language, as the phone's settings would. */
export function setSystemLanguage(page, languageTag) {
  return page.evaluate((tag) => {
    Object.defineProperty(navigator, 'language', { value: tag, configurable: true });
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, languageTag);
}

/** Moves the app to the background or the foreground. */
export function setForeground(page, isForeground) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

/** Delays requests that match `url`, to show a loading state, until the returned function is called. */
export async function holdRequests(page, url) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}

/** Scrolls to `locator` on every frame, across resizes, until it is called for another element. */
export function keepScrolledTo(locator) {
  return locator.evaluate((element) => {
    cancelAnimationFrame(window.scrollFrameId);
    function scrollToElement() {
      element.scrollIntoView();
      window.scrollFrameId = requestAnimationFrame(scrollToElement);
    }
    scrollToElement();
  });
}
