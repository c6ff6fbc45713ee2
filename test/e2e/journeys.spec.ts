import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { findControl, pickDate, press, pressEach, test } from './preview-test';

async function addBackdatedHabit(page: Page) {
  await page.goto('/');
  await press(page, 'Add your first habit');
  await press(page, 'Vaping', 'radio');
  await pickDate(page, '2027-01-07');
  await page.getByLabel('Daily cost').fill('5');
  await pressEach(page, ['Save', 'Keep going']);
}

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent('download');
  await press(page, buttonName);
  return (await download).path();
}

test('a new habit survives a reload', async ({ page }) => {
  await addBackdatedHabit(page);

  await page.reload();

  await expect(page.getByRole('timer')).toHaveAccessibleName('3 days clean');
  await expect(page.getByText('$15.00 saved', { exact: true })).toBeVisible();
});

test('a reset survives a reload', async ({ page }) => {
  await addBackdatedHabit(page);
  await press(page, 'Log reset');
  await page.getByRole('textbox', { name: 'Note' }).fill('Long day');
  await press(page, 'Log reset');
  await expect(findControl(page, 'Undo')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('timer')).toHaveAccessibleName('less than a minute clean');
});

test('an SOS session ends on Detail with the urge counted', async ({ page }) => {
  await addBackdatedHabit(page);

  await pressEach(page, ['Craving SOS', "I'm ready to finish", 'Yes']);

  await expect(page.getByText('100% of urges passed')).toBeVisible();
});

test('marking a relapse day clean extends the streak', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await pressEach(page, [
    /^Vaping, Grade/,
    'Calendar',
    'Previous month',
    'Previous month',
    /November 24, 2026, Relapse/,
  ]);

  await pressEach(page, ['Mark clean', 'Mark clean', 'Close', 'Back']);

  await expect(page.getByRole('timer')).toHaveAccessibleName(/^7\d days/);
});

test('dragging the calendar changes the month without opening a day', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await pressEach(page, [/^Vaping, Grade/, 'Calendar']);

  await findControl(page, /January 3,/).hover();
  await page.mouse.down();
  await page.mouse.move(330, 230, { steps: 8 });
  await page.mouse.up();

  await expect(findControl(page, /^December 2026/)).toBeVisible();
});

test('a backup moves the history to a fresh install', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await press(page, 'Settings', 'tab');
  const backupPath = await downloadFile(page, /^Export backup/);

  await page.goto('/?scenario=empty');
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Restore from a backup');
  await (await fileChooser).setFiles(backupPath);
  await press(page, 'Restore');

  await expect(page.getByRole('timer')).toHaveCount(3);
});

test('the share image is 1080 by 1350 pixels', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await pressEach(page, [/^Vaping, Grade/, 'Share']);

  const png = await readFile(await downloadFile(page, 'Share image'));

  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
});

test.describe('with Reduce Motion', () => {
  test.use({ reducedMotion: 'reduce' });

  test('the celebration has no confetti', async ({ page }) => {
    await page.goto('/?scenario=empty');
    await press(page, 'Add your first habit');
    await press(page, 'Vaping', 'radio');
    await pickDate(page, '2027-01-07');

    await press(page, 'Save');

    await expect(page.getByText('3 days clean')).toBeVisible();
    await expect(page.getByTestId('confetti')).toHaveCount(0);
  });
});

test.describe('the preview controls', () => {
  test.use({ viewport: { width: 1100, height: 900 } });

  test('moving the clock reaches the next milestone', async ({ page }) => {
    await addBackdatedHabit(page);

    await press(page, '+30 days');

    await expect(page.getByRole('heading', { name: '1 month clean' })).toBeVisible();
  });

  test('a failed write is stored by Retry', async ({ page }) => {
    await addBackdatedHabit(page);
    await pressEach(page, ['Fail the next write', 'Log urge', 'Log urge', 'Retry']);
    await expect(findControl(page, 'Retry')).toBeHidden();

    await pressEach(page, ['Relaunch', /^Vaping, Grade/]);

    await expect(page.getByText('100% of urges passed')).toBeVisible();
  });
});
