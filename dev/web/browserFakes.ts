import { decodeValue } from '../../src/services/storage/decodeValue';
import { entitlementSchema } from '../../src/services/storage/recordSchemas';
import type { FileSharing, Keychain } from '../../src/services/types';
import { FakeBilling } from '../FakeBilling';

const API_KEY_ITEM = 'fakeKeychain';
const ENTITLEMENT_ITEM = 'fakeStoreAccount';

/** It can hold only a test key, because the fake Valve rejects every other. */
export const browserKeychain: Keychain = {
  readApiKey: async () => localStorage.getItem(API_KEY_ITEM),
  writeApiKey: async apiKey => localStorage.setItem(API_KEY_ITEM, apiKey),
  deleteApiKey: async () => localStorage.removeItem(API_KEY_ITEM),
};

/** Downloads the file in place of a share sheet. */
export class BrowserFileSharing implements FileSharing {
  private fileUrl = '';

  async shareCsvFile(fileName: string, chunks: string[]): Promise<void> {
    this.fileUrl = window.URL.createObjectURL(
      new window.Blob(chunks, { type: 'text/csv' }),
    );
    const link = document.createElement('a');
    link.href = this.fileUrl;
    link.download = fileName;
    link.click();
  }

  async deleteSharedFiles(): Promise<void> {
    window.URL.revokeObjectURL(this.fileUrl);
  }
}

/** A store account outlives the app's process, so this one outlives a reload. */
export function persistStoreAccount(billing: FakeBilling): void {
  const entitlement = decodeValue(
    localStorage.getItem(ENTITLEMENT_ITEM),
    entitlementSchema,
  );
  if (entitlement) {
    billing.entitlement = entitlement;
    billing.isTrialEligible = false;
  }
  billing.onEntitlementChange(next =>
    localStorage.setItem(ENTITLEMENT_ITEM, JSON.stringify(next)),
  );
}
