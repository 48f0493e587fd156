import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/find-chromium.js';

/** The machine's Chromium, else the one that Playwright installed. */
export function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}

export const PROFILES = {
  phone: { viewport: { width: 360, height: 760 }, deviceScaleFactor: 2, isMobile: true, hasTouch: true },
  desktop: { viewport: { width: 1440, height: 900 } },
};
