import type { BreakdownRow } from '../../domain/breakdown';
import { updateDailyTotals } from '../../domain/storedData';
import type { IsoDate } from '../../domain/types';
import { applyEnteredBalance } from '../../domain/wishlistBalance';
import {
  type BreakdownRequest,
  buildBreakdown,
} from '../../services/reports/buildBreakdown';
import {
  buildCsv,
  type ExportOptions,
  type ExportRequest,
} from '../../services/reports/buildCsv';
import { buildExportFileName } from '../../services/reports/buildExportFileName';
import type { AppThunk } from '../types';
import { assertProFeature } from './assertProFeature';

export const loadBreakdown =
  (request: BreakdownRequest): AppThunk<BreakdownRow[]> =>
  async (_dispatch, getState, { database }) => {
    assertProFeature(getState(), 'breakdown');
    return buildBreakdown(database, request);
  };

export const createCsv =
  (request: ExportRequest, options?: ExportOptions): AppThunk<string[]> =>
  async (_dispatch, getState, { services, database }) => {
    assertProFeature(getState(), 'export');
    return buildCsv(database, services.clock, request, options);
  };

export const shareCsv =
  (request: ExportRequest, options?: ExportOptions): AppThunk =>
  async (dispatch, _getState, { services: { fileSharing } }) => {
    const chunks = await dispatch(createCsv(request, options));
    await fileSharing.deleteSharedFiles();
    await fileSharing.shareCsvFile(buildExportFileName(request), chunks);
  };

export const saveWishlistBalance =
  (appId: number, balance: number, throughDate: IsoDate): AppThunk =>
  (_dispatch, _getState, { database }) =>
    database.updateData(data =>
      updateDailyTotals(data, [appId], totals =>
        applyEnteredBalance(totals, balance, throughDate),
      ),
    );
