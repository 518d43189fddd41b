import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTimeAgo } from '../../hooks/useTimeAgo';
import { useAppSelector } from '../../store/hooks';
import {
  selectHasProFeatures,
  selectHasValidKey,
  selectIsOffline,
  selectSettings,
} from '../../store/selectors';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { Banner } from '../Banner/Banner';

function LastRunBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const run = useAppSelector(state => state.data.checkRuns[0]);
  // These two are routine, and each total already says which days it lacks.
  if (
    !run?.error ||
    run.error === 'cancelled' ||
    run.error === 'deadlineReached'
  ) {
    return null;
  }
  const isPartial = run.status === 'partial';
  return (
    <Banner
      icon="triangle-exclamation"
      tone={isPartial ? 'warning' : 'negative'}
      title={isPartial ? 'Some data didn’t load.' : 'The last check failed.'}
      message={ERROR_MESSAGES[run.error]}
      action={{
        label: 'Details',
        onPress: () => navigation.navigate('CheckHistory'),
      }}
    />
  );
}

function KeyBanner(): ReactElement {
  const navigation = useAppNavigation();
  const { keyPresent } = useAppSelector(selectSettings);
  const hasProFeatures = useAppSelector(selectHasProFeatures);
  const openKeySetup = (): void => navigation.navigate('KeySetup');
  return keyPresent ? (
    <Banner
      icon="key"
      tone="negative"
      title="Valve rejected your key."
      message={
        hasProFeatures ? 'Background checks are off.' : 'Reports can’t update.'
      }
      action={{ label: 'Fix', onPress: openKeySetup }}
    />
  ) : (
    <Banner
      icon="key"
      tone="warning"
      message="Reports need your key."
      action={{ label: 'Connect key', onPress: openKeySetup }}
    />
  );
}

/** Says why the figures on a screen may be out of date. */
export function StatusBanner(): ReactElement {
  const { lastCheckedAt } = useAppSelector(selectSettings);
  const isOffline = useAppSelector(selectIsOffline);
  const timeAgo = useTimeAgo(lastCheckedAt);
  const hasValidKey = useAppSelector(selectHasValidKey);
  return (
    <>
      {isOffline && (
        <Banner
          icon="plane"
          tone="warning"
          message={`Offline — ${
            timeAgo ? `last checked ${timeAgo}` : 'not checked yet'
          }`}
        />
      )}
      {!hasValidKey && <KeyBanner />}
      {hasValidKey && !isOffline && <LastRunBanner />}
    </>
  );
}
