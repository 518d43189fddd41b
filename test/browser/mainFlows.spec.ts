import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { TEST_ACCOUNTS } from '../../dev/testAccounts';
import { test } from './fixtures';
import {
  visitPreviewReports,
  visitPreviewTabs,
} from './scenarios/previewScenarios';

test('keeps the figures of a connected game after a reload', async ({
  app,
  page,
}) => {
  await app.pressButton('Connect key');
  await app.fillField('Financial API key', TEST_ACCOUNTS.solo.apiKey);
  await app.pressButton('Verify');
  await app.fillField('App ID', '3000010');
  await app.pressButton('Add game');
  await app.waitUntilCheckFinishes();
  const netSales = await page.getByTestId('lead-figure').innerText();

  await page.reload();

  expect(netSales).toMatch(/^\$\d+,\d{3}$/);
  await expect(page.getByTestId('lead-figure')).toHaveText(netSales);
});

for (const runScenario of [visitPreviewReports, visitPreviewTabs]) {
  test(`acceptance check 1: ${runScenario.name} calls neither Valve nor the app store`, async ({
    app,
    page,
  }) => {
    await runScenario(app, async () => {});

    const calls = await page.evaluate(() => [
      ...window.browserHost.valve.requests,
      ...window.browserHost.fakes.billing.calledMethods,
    ]);
    expect(calls).toEqual([]);
  });
}

test('shows the day under the pointer while the chart is dragged', async ({
  app,
  page,
}) => {
  await app.pressButton('Try preview');
  await app.pressButton(/^Lantern Vale/);
  const chart = app.getControl('img', /^Bar chart/);

  await chart.dragTo(chart, {
    sourcePosition: { x: 60, y: 100 },
    targetPosition: { x: 255, y: 100 },
    steps: 10,
  });

  await expect(page.getByText('Jan 8 · 492 adds')).toBeVisible();
});

test('downloads an export with a byte order mark', async ({ app, page }) => {
  await app.pressButton('Try preview');
  await app.openSetting('Export CSV');
  const download = page.waitForEvent('download');

  await app.pressButton('Share CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\uFEFFdate_pt,app_id,game,/,
  );
});

test('fills the phone frame from the panel of a wide window', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByRole('button', { name: /^Skip setup/ }).click();

  await expect(
    page.frameLocator('iframe').getByText('Emberwake'),
  ).toBeVisible();
});
