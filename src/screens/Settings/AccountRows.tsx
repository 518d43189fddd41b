import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge/Badge';
import { RowGroup } from '../../components/Card/Card';
import { SettingsRow } from '../../components/SettingsRow/SettingsRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePreviewMode } from '../../hooks/usePreviewMode';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import {
  selectEntitlement,
  selectGameCount,
  selectPlanLimits,
} from '../../store/selectors';
import { joinDetails } from '../../utils/formatText';

function KeyBadge(): ReactElement {
  const { hasOwnKey, isOwnKeyRejected } = usePreviewMode();
  if (!hasOwnKey) {
    return <Badge label="Not connected" />;
  }
  return isOwnKeyRejected ? (
    <Badge label="Rejected" tone="negative" />
  ) : (
    <Badge label="Connected" tone="positive" />
  );
}

export function AccountRows(): ReactElement {
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const { billing } = useServices();
  const { isPreview, leavePreview } = usePreviewMode();
  const { isPro, plan, trial } = useAppSelector(selectEntitlement);
  const { gameLimit } = useAppSelector(selectPlanLimits);
  const gameCount = useAppSelector(selectGameCount);
  const planText = isPro ? joinDetails('Pro', trial ? 'trial' : plan) : 'Free';
  return (
    <RowGroup>
      <SettingsRow
        icon="key"
        label="Financial API key"
        value={<KeyBadge />}
        onPress={() =>
          isPreview
            ? leavePreview({ name: 'KeySetup' }).catch(showError)
            : navigation.navigate('KeySetup')
        }
      />
      <SettingsRow
        icon="gem"
        label="Plan"
        value={isPreview ? 'Pro preview' : planText}
        onPress={() => navigation.navigate('Paywall')}
      />
      {isPro && !isPreview && (
        <SettingsRow
          icon="credit-card"
          label="Manage subscription"
          onPress={() => billing.openSubscriptionManagement().catch(showError)}
        />
      )}
      <SettingsRow
        icon="layer-group"
        label="Games"
        value={
          gameCount > gameLimit
            ? `${gameLimit} of ${gameCount} active`
            : `${gameCount} of ${gameLimit}`
        }
        onPress={() => navigation.navigate('Games')}
      />
    </RowGroup>
  );
}
