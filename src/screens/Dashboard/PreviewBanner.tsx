import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePreviewMode } from '../../hooks/usePreviewMode';

export function PreviewBanner(): ReactElement | null {
  const { isPreview, hasOwnKey, hasOwnBackgroundChecks, leavePreview } =
    usePreviewMode();
  const showError = useErrorToast();
  if (!isPreview) {
    return null;
  }
  return (
    <Banner
      icon="eye"
      tone="accent"
      message={
        hasOwnBackgroundChecks
          ? 'Preview with sample data. Your background checks are paused.'
          : 'Preview with sample data'
      }
      action={{
        label: hasOwnKey ? 'Leave' : 'Connect key',
        onPress: () =>
          leavePreview(hasOwnKey ? undefined : { name: 'KeySetup' }).catch(
            showError,
          ),
      }}
    />
  );
}
