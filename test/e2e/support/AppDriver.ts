import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceConditions, StoreOutcome } from '../../../dev/browser/services/deviceState';
import type { DemoAccountId } from '../../../dev/demoAccounts/demoAccounts';
import type { DemoBackend } from '../../../dev/server/DemoBackend';
import type { BillingPeriod } from '../../../src/platform/billingService';

export interface TestFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Does to the app what its user, the phone and the store can do. */
export class AppDriver {
  private readonly page: Page;
  private readonly backend: DemoBackend;

  constructor(page: Page, backend: DemoBackend) {
    this.page = page;
    this.backend = backend;
  }

  /** The content of the web view. */
  get webPage() {
    return this.page.frameLocator('iframe');
  }

  async launch(url: string) {
    await this.page.goto(url);
    await this.page.waitForFunction(() => 'sheafPreview' in window);
  }

  /** Kills the app and opens it again. */
  async restart() {
    await this.launch(this.page.url());
  }

  /** Removes the app's storage and files. The keychain and the store's purchases remain. */
  async reinstall() {
    await this.page.evaluate(() => window.sheafPreview.removeAppData());
    await this.restart();
  }

  /** Chooses an account on the open sign-in page, and waits for the app's tabs. */
  async signIn(accountId: DemoAccountId = 'student') {
    const { label } = this.backend.provider.database.getAccount(accountId);
    await this.webPage.getByRole('button', { name: label }).click();
    await expect(this.page.locator('iframe')).toHaveCount(0);
    await expect(this.page.getByRole('tab').first()).toBeVisible();
  }

  /** The conditions survive a restart. */
  async setConditions(conditions: Partial<DeviceConditions>) {
    await this.page.evaluate(state => window.sheafPreview.deviceStore.setState(state), conditions);
  }

  async goOffline() {
    await this.setConditions({ isOnline: false });
  }

  async goOnline() {
    await this.setConditions({ isOnline: true });
  }

  async setStoreOutcome(storeOutcome: StoreOutcome) {
    await this.setConditions({ storeOutcome });
  }

  /** `null` is the free plan. */
  async setPlan(period: BillingPeriod | null, expiresAt?: number) {
    await this.page.evaluate(plan => window.sheafPreview.setPlan(plan.period, plan.expiresAt), {
      period,
      expiresAt,
    });
  }

  /** Jumps ahead on the phone and at the provider. Only timers that are already set fire. */
  async advanceTime(durationMs: number) {
    await this.page.evaluate(duration => window.sheafPreview.advanceTime(duration), durationMs);
  }

  /** Returns the conditions, and the notifications, links and rating prompts so far. */
  getDeviceState() {
    return this.page.evaluate(() => window.sheafPreview.deviceStore.getState());
  }

  /** Returns the app's storage entries as raw strings. */
  readStorage() {
    return this.page.evaluate(async () => {
      const { keyValueStore } = window.sheafPreview.services;
      return keyValueStore.getMany(await keyValueStore.getAllKeys());
    });
  }

  /** Returns the app's files by path, decoded as UTF-8. */
  readFiles() {
    return this.page.evaluate(() => {
      const files = [...window.sheafPreview.services.fileSystem.files];
      return Object.fromEntries(
        files.map(([path, bytes]) => [path, new TextDecoder().decode(bytes)]),
      );
    });
  }

  readKeychain() {
    return this.page.evaluate(() => window.sheafPreview.services.secureStore.readSecret());
  }

  /** Stores each value as JSON, and restarts the app so that it reads them. */
  async seedRecords(records: Record<string, unknown>) {
    const entries = Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]);
    await this.page.evaluate(
      values => window.sheafPreview.services.keyValueStore.setMany(values),
      Object.fromEntries(entries),
    );
    await this.restart();
  }

  /** Shares content from another app. */
  async shareContent(content: { title?: string; texts?: string[]; files?: TestFile[] }) {
    const files = (content.files ?? []).map(({ content: fileContent, ...file }) => ({
      ...file,
      bytes: new Uint8Array(Buffer.from(fileContent)),
    }));
    await this.page.evaluate(share => window.sheafPreview.shareContent(share), {
      ...content,
      files,
    });
  }

  /** Clicks `button`, and chooses `files` in the picker that it opens. */
  async pickFiles(button: Locator, files: TestFile[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(
      files.map(({ content, ...file }) => ({ ...file, buffer: Buffer.from(content) })),
    );
  }

  async setClipboardText(text: string) {
    await this.page.evaluate(value => navigator.clipboard.writeText(value), text);
  }
}
