import { test as baseTest, expect } from '@playwright/test';
import { SECURE_STORE_PREFIX, createSignedInStorage } from '@tenlo/dev/app/signedInStorage.js';
import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { createHttpClient, requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { startTestServer } from '@tenlo/dev/testing/startTestServer.js';
import { PREVIEW_ORIGIN, servePreview } from './preview.js';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export const test = baseTest.extend({
  baseURL: PREVIEW_ORIGIN,

  /**
   * Aborts any request that leaves loopback, and fails the test for it. `server` comes first so
   * that it closes last, when the browser holds no connection to it.
   */
  context: async ({ server, context }, provide) => {
    await servePreview(context, server.url);
    const externalUrls = [];
    await context.route(
      ({ hostname }) => !LOOPBACK_HOSTS.includes(hostname),
      (route, request) => {
        externalUrls.push(request.url());
        return route.abort();
      },
    );
    await provide(context);
    expect(externalUrls, 'requests outside loopback').toEqual([]);
  },

  /** The real server, with this test's own database, companies, clock and scripted stand-ins. */
  server: async ({ baseURL }, provide) => {
    const server = await startTestServer({ previewUrl: baseURL });
    await provide(server);
    await server.close();
  },

  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(page);
    expect(pageErrors, 'uncaught errors').toEqual([]);
  },

  /** Changes what the preview's camera and location stand-ins report. */
  scriptPreview: async ({ server }, provide) => {
    await provide((changes) =>
      requireSuccess(createHttpClient(server.url).patch('/dev/preview', changes)),
    );
  },

  /** Launches the app signed in as an `employee` of the account factories, at their access stage. */
  openApp: async ({ page }, provide) => {
    await provide(async (employee) => {
      const { secureItems, keyValueItems } = await createSignedInStorage(employee);
      const prefixedItems = secureItems.map(([key, value]) => [SECURE_STORE_PREFIX + key, value]);
      await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html' }), {
        times: 1,
      });
      await page.goto('/blank');
      await page.evaluate(
        (items) => items.forEach(([key, value]) => localStorage.setItem(key, value)),
        [...prefixedItems, ...keyValueItems],
      );
      await page.goto('/');
    });
  },

  /** Launches the app on the tabs for a new employee. Takes the arguments of `signInAs`. */
  openAppAs: async ({ page, server, openApp }, provide) => {
    await provide(async (role, options) => {
      const employee = await signInAs(server, role, options);
      await openApp(employee);
      await expect(page.getByRole('tablist')).toBeVisible();
      return employee;
    });
  },
});

export { expect };
