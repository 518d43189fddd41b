import noop from 'lodash/noop';
import { AppError } from '../../domain/AppError';
import { MemoryStorage } from '../storage/MemoryStorage';
import type { Services, Unsubscribe } from '../types';

async function refuseCall(): Promise<never> {
  throw new AppError('previewMode', 'This service is disabled in preview mode');
}

async function ignoreCall(): Promise<void> {}

function ignoreSubscription(): Unsubscribe {
  return noop;
}

/** Services with no effect outside the preview, except sharing a sample CSV. */
export function createPreviewServices({
  clock,
  lifecycle,
  fileSharing,
  DatePicker,
}: Services): Services {
  return {
    clock,
    lifecycle,
    DatePicker,
    storage: new MemoryStorage(),
    httpAdapter: refuseCall,
    keychain: {
      readApiKey: refuseCall,
      writeApiKey: refuseCall,
      deleteApiKey: refuseCall,
    },
    billing: {
      getPlans: refuseCall,
      purchase: refuseCall,
      restore: refuseCall,
      getEntitlement: refuseCall,
      openSubscriptionManagement: refuseCall,
      onEntitlementChange: ignoreSubscription,
    },
    push: {
      requestPermission: refuseCall,
      getPermission: async () => 'granted',
      getToken: refuseCall,
      onToken: ignoreSubscription,
    },
    notifications: {
      postAlert: ignoreCall,
      removeDeliveredAlerts: ignoreCall,
      onAlertPress: ignoreSubscription,
    },
    scheduler: {
      start: ignoreCall,
      stop: ignoreCall,
      isRestricted: async () => false,
    },
    fileSharing: {
      shareCsvFile: (fileName, chunks) =>
        fileSharing.shareCsvFile(`sample_${fileName}`, chunks),
      deleteSharedFiles: ignoreCall,
    },
    widget: { publishSnapshot: ignoreCall, onWidgetPress: ignoreSubscription },
    network: { onChange: ignoreSubscription },
    links: { openUrl: refuseCall, openAppSettings: refuseCall },
  };
}
