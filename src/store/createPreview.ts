import { getReportDate } from '../domain/reportDates';
import { addSampleRecords } from '../services/preview/addSampleRecords';
import { createPreviewServices } from '../services/preview/createPreviewServices';
import { createSampleClient } from '../services/preview/createSampleClient';
import type { Services } from '../services/types';
import { createStore } from './createStore';
import { runCheck } from './thunks/check';
import type { AppStore, AppThunk } from './types';

export interface Preview {
  store: AppStore;
  services: Services;
}

const loadSample =
  (): AppThunk =>
  async (dispatch, _getState, { services, database }) => {
    await database.loadData();
    await database.updateData(data =>
      addSampleRecords(data, services.clock.getTime()),
    );
    await dispatch(runCheck());
  };

/** A second store over in-memory storage, filled by a check on the sample. */
export async function createPreview(
  deviceServices: Services,
): Promise<Preview> {
  const services = createPreviewServices(deviceServices);
  const anchorDate = getReportDate(services.clock.getTime(), 'wishlist');
  const store = createStore(services, async () =>
    createSampleClient(services.clock, anchorDate),
  );
  await store.dispatch(loadSample());
  return { store, services };
}
