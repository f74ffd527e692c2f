import { signInAdministrator } from '@tenlo/dev/testing/backOfficeFactories.js';
import { expect, test as appTest } from '../appTest.js';

/** Has the app tests' server and network guard, and fails on a Content Security Policy violation. */
export const test = appTest.extend({
  page: async ({ page }, provide) => {
    const violations = [];
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) violations.push(message.text());
    });
    await provide(page);
    expect(violations, 'Content Security Policy violations').toEqual([]);
  },

  /** An HTTP client for an administrator of the first demo company. */
  administrator: async ({ server }, provide) => {
    await provide(await signInAdministrator(server));
  },

  /** Opens a path under /admin with the session of `account`, by default `administrator`. */
  openPage: async ({ page, context, server, administrator }, provide) => {
    await provide(async (path, account = administrator) => {
      await context.addCookies([{ ...account.cookie, domain: 'localhost', path: '/admin' }]);
      await page.goto(`${server.url}/admin${path}`);
    });
  },

  /** The topmost dialog. */
  dialog: async ({ page }, provide) => {
    await provide(page.getByRole('dialog').or(page.getByRole('alertdialog')).last());
  },
});

export { expect };
