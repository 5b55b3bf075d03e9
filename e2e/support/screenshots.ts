import path from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const QUIET_PERIOD_MS = 350;
const MAX_WAIT_MS = 2500;

const large = { width: 390, height: 844, insets: { top: 50, bottom: 30 } };
const small = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const variants = [
  { device: small, colorScheme: 'light' },
  { device: small, colorScheme: 'dark' },
  { device: large, colorScheme: 'dark' },
  { device: large, colorScheme: 'light' },
] as const;

/** Resolves when the document has stopped changing, or after a limit for endless animations. */
function waitUntilStable(page: Page) {
  return page.evaluate(
    ([quietPeriodMs, maxWaitMs]) =>
      new Promise<void>((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(() => resolve(observer.disconnect()), maxWaitMs);
      }),
    [QUIET_PERIOD_MS, MAX_WAIT_MS],
  );
}

/** Saves screenshots/<name>.<width>.<theme>.png at two phone sizes, in both themes. */
export async function captureScreen(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const { device, colorScheme } of variants) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
    await page.setViewportSize({ width: device.width, height: device.height });
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${device.width}.${colorScheme}.png`),
    });
  }
}

/** Leaves matching API requests unanswered, to show a loading state. */
export function stallRequests(page: Page, urlPattern: string) {
  return page.route(urlPattern, () => undefined);
}

export function failRequests(page: Page, urlPattern: string) {
  return page.route(urlPattern, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable', message: 'simulated' } }),
  );
}
