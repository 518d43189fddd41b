import { expect, type Locator, type Page } from '@playwright/test';
import type { AccountName, ValveMode } from '../../dev/web/BrowserHost';

const START_TIME = '2027-01-09T20:00:00Z';
const FIRST_CHECK_TIMEOUT_MS = 120_000;

/** The app in the browser host, as a user operates it. */
export class AppPage {
  constructor(readonly page: Page) {}

  async openApp(): Promise<void> {
    await this.page.clock.setSystemTime(START_TIME);
    await this.page.goto('/?insets');
    await this.expectText('Try preview');
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** A sheet or dialog comes last in the document, so its control wins. */
  getControl(
    role: Parameters<Page['getByRole']>[0],
    name: string | RegExp,
  ): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getControl('button', name).click();
  }

  async pressTab(name: string): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async chooseOption(name: string | RegExp): Promise<void> {
    await this.getControl('radio', name).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  async pickDate(fieldLabel: string, date: string): Promise<void> {
    await this.pressButton(new RegExp(`^${fieldLabel}:`));
    await this.fillField('Calendar date', date);
    await this.pressButton('Set date');
  }

  async closeSheet(): Promise<void> {
    await this.getControl('button', 'Close sheet').click({
      position: { x: 10, y: 10 },
      // The backdrop ignores a press that could be part of a double tap.
      delay: 400,
    });
  }

  async openSetting(label: string): Promise<void> {
    await this.pressTab('Settings');
    await this.pressButton(new RegExp(`^${label}`));
  }

  async scrollDown(distance: number): Promise<void> {
    await this.page.mouse.move(10, 360);
    await this.page.mouse.wheel(0, distance);
  }

  async setValveMode(mode: ValveMode): Promise<void> {
    await this.page.evaluate(
      value => window.browserHost.setValveMode(value),
      mode,
    );
  }

  async grantPro(): Promise<void> {
    await this.page.evaluate(() =>
      window.browserHost.fakes.billing.grantSubscription(),
    );
  }

  async connectAccount(accountName: AccountName): Promise<void> {
    await this.page.evaluate(
      name => window.browserHost.connectAccount(name),
      accountName,
    );
    await this.waitUntilCheckFinishes();
  }

  async waitUntilCheckFinishes(): Promise<void> {
    await expect(this.getText(/^Last checked/)).toBeVisible({
      timeout: FIRST_CHECK_TIMEOUT_MS,
    });
  }
}
