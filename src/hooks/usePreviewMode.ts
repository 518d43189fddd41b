import { createContext } from 'react';
import type { Destination } from './useAppNavigation';
import { useRequiredContext } from './useRequiredContext';

interface PreviewMode {
  isPreview: boolean;
  /** These three describe the user's own data, also while the preview is shown. */
  hasOwnKey: boolean;
  isOwnKeyRejected: boolean;
  hasOwnBackgroundChecks: boolean;
  enterPreview(): Promise<void>;
  leavePreview(destination?: Destination): Promise<void>;
}

export const PreviewModeContext = createContext<PreviewMode | null>(null);

export function usePreviewMode(): PreviewMode {
  return useRequiredContext(PreviewModeContext);
}
