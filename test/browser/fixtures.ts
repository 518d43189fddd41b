import { expect, test as base } from '@playwright/test';
import { AppPage } from './AppPage';

/** Every test fails on a console error, or on a request that leaves the host. */
export const test = base.extend<{ app: AppPage }>({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(message.text());
      }
    });
    await page.route(
      url => url.origin !== baseURL,
      route => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
  app: async ({ page }, runTest) => {
    const app = new AppPage(page);
    await app.openApp();
    await runTest(app);
  },
});
