import { expect, type Page } from '@playwright/test';
import type { Backend } from './backend';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the current one stay in the document, so text is matched only where visible. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Goes straight to a screen, for tests that are not about the way there. */
export async function openScreen(page: Page, name: string, params?: object) {
  await page.waitForFunction(
    (routeName) =>
      globalThis.lapel?.navigationRef.isReady() &&
      globalThis.lapel.navigationRef.getRootState().routeNames.includes(routeName),
    name,
  );
  await page.evaluate(
    ([routeName, routeParams]) => globalThis.lapel.navigationRef.navigate(routeName, routeParams),
    [name, params],
  );
}

/** Restarts the app without a network, as a phone does: the app's own files still load. */
export async function restartOffline(page: Page) {
  await page.route(
    ({ pathname }) => /^\/($|_expo\/|assets\/|favicon)/.test(pathname),
    async (route) => {
      const response = await fetch(route.request().url());
      const contentType = response.headers.get('content-type') ?? undefined;
      await route.fulfill({ contentType, body: Buffer.from(await response.arrayBuffer()) });
    },
  );
  await page.context().setOffline(true);
  await page.reload();
}

/** Waits until the stored query cache holds `text`, or no longer does. It is written once a second. */
export function waitForStoredCache(page: Page, text: string, isPresent = true) {
  return expect
    .poll(() =>
      page.evaluate((value) => (localStorage.getItem('lapel.queries') ?? '').includes(value), text),
    )
    .toBe(isPresent);
}

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await page.getByRole('checkbox', { name: 'I accept the Terms' }).click();
  await pressButton(page, 'Continue with email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send my code');
}

/** Goes from Welcome through the email and the code. */
export async function signInWithCode(page: Page, backend: Backend, email: string) {
  await submitEmail(page, email);
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(await backend.getLastCode(email));
}

export async function fillBirthDate(page: Page, day: number, month: number, year: number) {
  for (const [name, value] of Object.entries({ Day: day, Month: month, Year: year })) {
    await page.getByRole('textbox', { name }).fill(String(value));
  }
  await pressButton(page, 'Continue');
}
