import {expect, test as baseTest} from '@playwright/test';
import {AppDriver} from './AppDriver';

export {expect};

/** Provides `app`, and fails a test during which the page logs an error or a warning. */
export const test = baseTest.extend({
  app: async ({page}, runTest) => {
    const app = new AppDriver(page);
    const consoleMessages = [];
    page.on('pageerror', error => consoleMessages.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        consoleMessages.push(message.text());
      }
    });

    await runTest(app);

    expect(
      consoleMessages.filter(
        text =>
          !app.expectedConsolePatterns.some(pattern => pattern.test(text)),
      ),
    ).toEqual([]);
  },
});
