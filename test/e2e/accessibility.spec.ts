import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './preview-test';
import { listScreenStates } from './screen-states';

for (const colorScheme of ['dark', 'light'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const { name, open } of listScreenStates('demo')) {
      test(`${name} has no serious axe finding`, async ({ page }) => {
        await open(page);

        const { violations } = await new AxeBuilder({ page }).analyze();

        const findings = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
        expect(findings).toEqual([]);
      });
    }
  });
}
