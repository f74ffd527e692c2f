import path from 'node:path';
import { expect } from '@playwright/test';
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

/**
 * Changes the system theme, and waits until the app has applied it. Chromium drops the change event
 * of a media query that a render reads first, so a change that did not arrive is made again.
 */
export function setSystemTheme(page, colorScheme) {
  const readAppScheme = () =>
    page.evaluate(async () => {
      for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
        await new Promise(requestAnimationFrame);
      }
      const [red] = getComputedStyle(document.body).backgroundColor.match(/\d+/);
      return red < 128 ? 'dark' : 'light';
    });

  return expect(async () => {
    await page.emulateMedia({ colorScheme });
    const appScheme = await readAppScheme();
    if (appScheme !== colorScheme) await page.emulateMedia({ colorScheme: appScheme });
    expect(appScheme).toBe(colorScheme);
  }).toPass({ timeout: 30_000 });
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
