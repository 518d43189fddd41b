import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { RowGroup } from '../../components/Card/Card';
import { InfoRow } from '../../components/InfoRow/InfoRow';
import { getLocalDate } from '../../domain/reportDates';
import type { Entitlement, Timestamp } from '../../domain/types';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentTime, selectEntitlement } from '../../store/selectors';
import { formatLongDate } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';
import { PaywallFooter } from './PaywallLayout';

function describePeriod(
  { trial, expiresAt }: Entitlement,
  currentTime: Timestamp,
): string {
  // Google Play reports no expiry, and a grace period has one in the past.
  if (expiresAt === null || expiresAt < currentTime) {
    return 'Your store account shows the next billing date.';
  }
  return `${
    trial ? 'Your free trial' : 'The current period'
  } ends on ${formatLongDate(getLocalDate(expiresAt))}.`;
}

export function CurrentPlan(): ReactElement {
  const { billing } = useServices();
  const showError = useErrorToast();
  const entitlement = useAppSelector(selectEntitlement);
  const currentTime = useAppSelector(selectCurrentTime);
  return (
    <>
      <RowGroup>
        <InfoRow
          icon="check"
          tone="positive"
          title={joinDetails('You’re subscribed', entitlement.plan)}
          text={describePeriod(entitlement, currentTime)}
        />
      </RowGroup>
      <PaywallFooter>
        <Button
          label="Manage subscription"
          variant="secondary"
          onPress={() => billing.openSubscriptionManagement().catch(showError)}
        />
      </PaywallFooter>
    </>
  );
}
