import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { RowGroup } from '../../components/Card/Card';
import { InfoRow } from '../../components/InfoRow/InfoRow';
import type { ProFeature } from '../../domain/plan';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePreviewMode } from '../../hooks/usePreviewMode';
import { useAppSelector } from '../../store/hooks';
import { selectHasProFeatures } from '../../store/selectors';
import { CurrentPlan } from './CurrentPlan';
import { PaywallFooter, PaywallLayout } from './PaywallLayout';
import { PlanOffer } from './PlanOffer';

function PreviewOffer(): ReactElement {
  const { leavePreview } = usePreviewMode();
  const showError = useErrorToast();
  return (
    <>
      <RowGroup>
        <InfoRow
          icon="eye"
          title="All of this is open in the preview"
          text="Prices come from your app store, so seeing them leaves the preview."
        />
      </RowGroup>
      <PaywallFooter>
        <Button
          label="See prices"
          onPress={() => leavePreview({ name: 'Paywall' }).catch(showError)}
        />
      </PaywallFooter>
    </>
  );
}

export function Paywall({
  feature = 'games',
}: {
  feature?: ProFeature;
}): ReactElement {
  const { isPreview } = usePreviewMode();
  const hasProFeatures = useAppSelector(selectHasProFeatures);
  return (
    <PaywallLayout feature={hasProFeatures && !isPreview ? null : feature}>
      {isPreview && <PreviewOffer />}
      {!isPreview && (hasProFeatures ? <CurrentPlan /> : <PlanOffer />)}
    </PaywallLayout>
  );
}
