import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startTestServer } from '../../apps/server/test/support/server';
import { launchChromium, PROFILES } from './chromium';

// Chromium itself logs every refused or failed request, which tests of failures and of being offline cause on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

/**
 * One server and one browser for a test file. Each `open` is a separate browser profile.
 * After each test the profiles close, and the test fails if one of their pages logged an error.
 */
export function setUpWebsite(startServer = () => startTestServer()) {
  let browser;
  let contexts = [];
  const site = {
    server: undefined,
    errors: [],
    /** Other options go to Playwright's `newContext`. The service worker runs only with `serviceWorkers: 'allow'`. */
    async open(path = '/', { profile = 'phone', language = 'en', ...options } = {}) {
      const context = await browser.newContext({
        ...PROFILES[profile],
        baseURL: site.server.url,
        locale: language === 'th' ? 'th-TH' : 'en-GB',
        // Far from Bangkok, so that a date shown in local time is caught.
        timezoneId: 'America/Los_Angeles',
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      context.setDefaultTimeout(30_000);
      context.on('weberror', (failure) => site.errors.push(failure.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) site.errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    },
  };

  beforeAll(async () => {
    [site.server, browser] = await Promise.all([startServer(), launchChromium()]);
  });
  afterEach(async () => {
    await Promise.all(contexts.map((context) => context.close()));
    contexts = [];
    site.server.faults?.clear();
    expect(site.errors.splice(0), 'errors in the console').toEqual([]);
  });
  afterAll(async () => {
    await browser?.close();
    await site.server?.close();
  });
  return site;
}
