import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

export { expect };

interface DeviceOptions extends BrowserContextOptions {
  /** `owner`, `business` or an e-mail address. Without it, the app starts signed out. */
  login?: string;
  /** The permissions that the device refuses. */
  deny?: string[];
}

interface Fixtures {
  /** Opens the app in a browser context with its own storage, like a separate phone. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  openDevice: async ({ browser }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async ({ login = '', deny = [], ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      const query = new URLSearchParams({
        login,
        deny: deny.join(),
        map: testInfo.project.name === 'screenshots' ? 'tiles' : 'list',
      });
      await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
      await page.getByRole('heading').first().waitFor();
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
