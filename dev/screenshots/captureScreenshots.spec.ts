import { test } from '../../test/browser/fixtures';
import { SCENARIOS, SETTLE_DELAY_MS } from '../../test/browser/scenarios';

const OUTPUT_DIRECTORY = 'build/screenshots';

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(scenarioName, async ({ app, page }, { project }) => {
    let stateCount = 0;
    await runScenario(app, async stateName => {
      stateCount += 1;
      const fileName = `${scenarioName}-${String(stateCount).padStart(
        2,
        '0',
      )}-${stateName}.png`;
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${project.name}/${fileName}`,
      });
    });
  });
}
