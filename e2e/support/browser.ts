import { join } from 'node:path';
import { chromium } from 'playwright-core';

/** One Chromium for a test file. Each call of the result opens a page in a fresh profile. */
export function useBrowser() {
  let browser;
  beforeAll(async () => {
    browser = await chromium.launch({
      executablePath: process.env.CHROMIUM_PATH,
      args: ['--disable-gpu', '--disable-quic'],
    });
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());
  return async (options = {}) => {
    // The test server's certificate is made for this computer alone.
    const context = await browser.newContext({
      ignoreHTTPSErrors: true,
      viewport: { width: 1000, height: 920 },
      ...options,
    });
    context.setDefaultTimeout(45_000);
    return context.newPage();
  };
}

/** Saves a picture of a page or locator in e2e/screenshots/, for people to look at. */
export const screenshot = (target, name) =>
  target.screenshot({ path: join(__dirname, '../screenshots', `${name}.png`) });
