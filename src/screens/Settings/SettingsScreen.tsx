import { type ReactElement, useState } from 'react';
import packageJson from '../../../package.json';
import { Caption } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { RowGroup } from '../../components/Card/Card';
import { DeleteAllDataDialog } from '../../components/DeleteAllDataDialog/DeleteAllDataDialog';
import { Screen, ScreenScroll } from '../../components/Screen/Screen';
import { TitleHeader } from '../../components/ScreenHeader/ScreenHeader';
import {
  SettingsRow,
  SwitchRow,
} from '../../components/SettingsRow/SettingsRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePreviewMode } from '../../hooks/usePreviewMode';
import { useSystemStatus } from '../../hooks/useSystemStatus';
import { useAppSelector } from '../../store/hooks';
import { selectGames, selectHasProFeatures } from '../../store/selectors';
import { AccountRows } from './AccountRows';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const { isPreview, enterPreview, leavePreview } = usePreviewMode();
  const hasProFeatures = useAppSelector(selectHasProFeatures);
  const { permission } = useSystemStatus();
  const hasAlerts = useAppSelector(selectGames).some(
    game => game.alertThreshold !== null,
  );
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const proBadge = hasProFeatures ? null : <Badge label="Pro" icon="lock" />;

  return (
    <Screen>
      <TitleHeader
        title="Settings"
        subtitle="Your reports stay on this phone"
      />
      <ScreenScroll>
        <AccountRows />
        <RowGroup>
          <SettingsRow
            icon="bell"
            label="Alerts"
            value={
              proBadge ?? (hasAlerts && permission !== 'denied' ? 'On' : 'Off')
            }
            onPress={() => navigation.navigate('Alerts')}
          />
          <SettingsRow
            icon="table-cells-large"
            label="Widgets"
            value={proBadge}
            onPress={() => navigation.navigate('Widgets')}
          />
          <SettingsRow
            icon="file-csv"
            label="Export CSV"
            value={proBadge}
            onPress={() => navigation.navigate('Export')}
          />
          <SwitchRow
            icon="eye"
            label="Preview mode"
            isOn={isPreview}
            onChange={isOn =>
              (isOn ? enterPreview() : leavePreview()).catch(showError)
            }
          />
        </RowGroup>
        <RowGroup>
          <SettingsRow
            icon="clock-rotate-left"
            label="Check history"
            onPress={() => navigation.navigate('CheckHistory')}
          />
          <SettingsRow
            icon="clock"
            label="Time zones"
            value="GMT and PT"
            onPress={() => navigation.navigate('TimeZones')}
          />
          <SettingsRow
            icon="shield-halved"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          {!isPreview && (
            <SettingsRow
              icon="trash"
              label="Delete all data"
              isDestructive
              onPress={() => setIsDeleteDialogOpen(true)}
            />
          )}
        </RowGroup>
        <Caption align="center">
          Launchtally is independent of Valve and not endorsed by it.{'\n'}
          Version {packageJson.version}
        </Caption>
      </ScreenScroll>
      {isDeleteDialogOpen && (
        <DeleteAllDataDialog
          onDeleted={() => navigation.reset({ routes: [{ name: 'Welcome' }] })}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
