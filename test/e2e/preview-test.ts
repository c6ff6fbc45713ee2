import { test as baseTest, expect, type Page } from '@playwright/test';

import { NOW } from '../fixtures/builders';

// Browser-only library warnings: confetti requests the native animation driver, and a sheet's input looks for a node handle.
const EXPECTED_WARNING = /useNativeDriver|could not find scrollable ref/;

/** Starts the clock at `NOW`, and fails a test that logs a problem or requests anything but the preview's files. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type()) && !EXPECTED_WARNING.test(message.text());
      if (isProblem) problems.push(`Console ${message.type()}: ${message.text()}`);
    });
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') problems.push(`External request: ${request.url()}`);
    });
    await page.addInitScript((nowMs) => {
      sessionStorage['preview:clockOffsetMs'] ??= nowMs - Date.now();
    }, Date.parse(NOW));

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

type Role = Parameters<Page['getByRole']>[0];

export function findControl(page: Page, name: string | RegExp, role: Role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export async function press(page: Page, name: string | RegExp, role: Role = 'button') {
  await findControl(page, name, role).click();
}

export async function pressEach(page: Page, names: (string | RegExp)[]) {
  for (const name of names) await press(page, name);
}

export async function pickDate(page: Page, date: string) {
  await press(page, /^Date, /);
  await page.getByLabel('Pick a date').fill(date);
}
