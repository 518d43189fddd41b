import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge/Badge';
import { Banner } from '../../components/Banner/Banner';
import { RowGroup } from '../../components/Card/Card';
import {
  SettingsRow,
  SwitchRow,
} from '../../components/SettingsRow/SettingsRow';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import type { SystemStatus } from '../../hooks/useSystemStatus';
import type { NotificationPermission } from '../../services/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasValidKey, selectSettings } from '../../store/selectors';
import { setBackgroundEnabled } from '../../store/thunks/alerts';

const PERMISSION_BADGES: Record<NotificationPermission, BadgeProps> = {
  granted: { label: 'Allowed', tone: 'positive' },
  denied: { label: 'Off', tone: 'negative' },
  undetermined: { label: 'Needed', tone: 'warning' },
};

/** The background switch and the notification permission. */
export function SystemRows({
  permission,
  isBackgroundRestricted,
  requestPermission,
}: SystemStatus): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { links } = useServices();
  const { backgroundEnabled } = useAppSelector(selectSettings);
  const hasValidKey = useAppSelector(selectHasValidKey);
  const settingsAction = {
    label: 'Open settings',
    onPress: () => links.openAppSettings().catch(showError),
  };

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="arrows-rotate"
          label="Background checks"
          description="At most once an hour. Your phone decides when, and may delay or skip them."
          isOn={backgroundEnabled}
          disabled={!hasValidKey}
          onChange={isOn =>
            dispatch(setBackgroundEnabled(isOn)).catch(showError)
          }
        />
        <SettingsRow
          icon="bell"
          label={
            permission === 'granted' ? 'Notifications' : 'Allow notifications'
          }
          value={permission && <Badge {...PERMISSION_BADGES[permission]} />}
          onPress={
            permission === 'undetermined'
              ? requestPermission
              : settingsAction.onPress
          }
        />
      </RowGroup>
      {permission === 'denied' && (
        <Banner
          icon="bell-slash"
          tone="negative"
          title="Notifications are off."
          message="Allow them in your phone’s settings to get alerts."
          action={settingsAction}
        />
      )}
      {isBackgroundRestricted && (
        <Banner
          icon="battery-quarter"
          tone="warning"
          title="Your phone restricts background activity."
          message="Allow it for Launchtally, or checks run only when you ask."
          action={settingsAction}
        />
      )}
    </>
  );
}
