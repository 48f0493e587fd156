import { join } from 'node:path';
import axe from 'axe-core';

/** The listing cards of the screen in front. */
export const cards = (page) => page.getByTestId('listing-card').filter({ visible: true });

/** Waits for fades and slides to end, which would otherwise be measured half way. */
export function animationsDone(page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every((each) => each.playState !== 'running' || each.effect.getTiming().iterations === Infinity),
  );
}

/** What axe finds wrong with the page, one line each. */
export async function axeViolations(page) {
  await animationsDone(page);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/** Drags a finger from the middle of an element. A mouse drag would also press it. */
export async function swipe(locator, { x = 0, y = 0 }) {
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  const from = { x: box.x + box.width / 2 - x / 2, y: box.y + box.height / 2 - y / 2 };
  const session = await locator.page().context().newCDPSession(locator.page());
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const STEPS = 12;
  await touch('touchStart', [from]);
  for (let step = 1; step <= STEPS; step++) {
    await touch('touchMove', [{ x: from.x + (x * step) / STEPS, y: from.y + (y * step) / STEPS }]);
  }
  await touch('touchEnd', []);
  await session.detach();
}

/** Saves a picture to look at, when SCREENSHOT_DIR names a folder. */
export async function screenshot(page, name) {
  if (!process.env.SCREENSHOT_DIR) return;
  await page.waitForTimeout(1000);
  await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, `${name}.png`) });
}
