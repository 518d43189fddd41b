import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { StatusBanner } from '../../components/StatusBanner/StatusBanner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectDailyTotals, selectIsReadOnly } from '../../store/selectors';
import { OUTSIDE_ACCOUNT_MESSAGE } from '../../utils/describeCoverage';

export function GameBanners({ appId }: { appId: number }): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = useAppSelector(state => selectIsReadOnly(state, appId));
  const isOutsideAccount = useAppSelector(
    state => selectDailyTotals(state, appId).isOutsideAccount,
  );
  if (isReadOnly) {
    return (
      <Banner
        icon="lock"
        tone="accent"
        title="Read-only."
        message="The free plan checks only your first game."
        action={{
          label: 'See Pro',
          onPress: () => navigation.navigate('Paywall', { feature: 'games' }),
        }}
      />
    );
  }
  if (isOutsideAccount) {
    return (
      <Banner
        icon="triangle-exclamation"
        tone="warning"
        title={`${OUTSIDE_ACCOUNT_MESSAGE}.`}
        message="Remove this game, or connect the key of its account."
      />
    );
  }
  return <StatusBanner />;
}
