// Writes screenshots/<variant>/<state>.png for review. Select a subset with `npm run screenshots -- --grep "dark home"`.
import { test } from './preview-test';
import { listScreenStates } from './screen-states';

const VARIANTS = [
  { name: 'dark', scenario: 'demo', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'light', scenario: 'demo', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'small-longest', scenario: 'longest', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  { name: 'tall-large', scenario: 'large', colorScheme: 'light', viewport: { width: 430, height: 932 } },
] as const;

for (const { name: variantName, scenario, colorScheme, viewport } of VARIANTS) {
  test.describe(variantName, () => {
    test.use({ colorScheme, viewport });

    for (const { name, open } of listScreenStates(scenario)) {
      test(name, async ({ page }) => {
        await open(page);
        await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      });
    }
  });
}
