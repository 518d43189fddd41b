import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './fixtures';
import { SCENARIOS, SETTLE_DELAY_MS } from './scenarios';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(`${scenarioName} has no serious accessibility violation`, async ({
        app,
        page,
      }) => {
        await runScenario(app, async stateName => {
          await page.waitForTimeout(SETTLE_DELAY_MS);
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .analyze();
          const seriousViolations = violations
            .filter(
              ({ impact }) => impact === 'serious' || impact === 'critical',
            )
            .flatMap(({ id, nodes }) =>
              nodes.map(node => `${id}: ${node.html}`),
            );
          expect.soft(seriousViolations, stateName).toEqual([]);
        });
      });
    }
  });
}
