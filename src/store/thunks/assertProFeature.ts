import { AppError } from '../../domain/AppError';
import type { ProFeature } from '../../domain/plan';
import { selectHasProFeatures } from '../selectors';
import type { RootState } from '../types';

export function assertProFeature(state: RootState, feature: ProFeature): void {
  if (!selectHasProFeatures(state)) {
    throw new AppError('proRequired', `The free plan lacks feature=${feature}`);
  }
}
