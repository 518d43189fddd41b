import {
  type ComponentProps,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { Platform, View } from 'react-native';
import { Caption } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Column, Row } from '../../components/Layout/Layout';
import { LoadingCard } from '../../components/LoadingCard/LoadingCard';
import { TextButton } from '../../components/TextButton/TextButton';
import { APPLE_TERMS_URL, GOOGLE_TERMS_URL } from '../../config/links';
import type { PlanId } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useLinkOpener } from '../../hooks/useLinkOpener';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { refreshEntitlement } from '../../store/thunks/billing';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { PaywallFooter } from './PaywallLayout';
import { PlanCard } from './PlanCard';
import { calculateSavingPct, describeTerms } from './planTexts';
import { useStyles } from './styles';
import { type PurchaseNotice, usePurchase } from './usePurchase';

const NOTICES: Record<PurchaseNotice, ComponentProps<typeof Banner>> = {
  pending: {
    icon: 'hourglass-half',
    tone: 'warning',
    title: 'Your purchase is pending.',
    message: 'Pro starts as soon as the store confirms it.',
  },
  refused: {
    icon: 'circle-exclamation',
    tone: 'negative',
    title: 'The store declined the purchase.',
    message: 'Check your payment method and try again.',
  },
  nothingToRestore: {
    icon: 'circle-info',
    tone: 'accent',
    title: 'Nothing to restore.',
    message: 'This store account has no active subscription.',
  },
};

export function PlanOffer(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openLink = useLinkOpener();
  const { billing } = useServices();
  const { isBusy, notice, errorCode, buyPlan, restorePlan } = usePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const { value, isLoading, reloadValue } = useAsyncValue(
    useCallback(() => billing.getPlans(), [billing]),
  );
  const plans = value ?? [];
  const selectedPlan =
    plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  useAnnouncement(
    errorCode ? ERROR_MESSAGES[errorCode] : notice && NOTICES[notice].title,
  );

  // The store account may hold a subscription that this phone has not seen.
  useEffect(() => {
    dispatch(refreshEntitlement());
  }, [dispatch]);

  return (
    <>
      {isLoading && <LoadingCard rowCount={2} />}
      {!isLoading && !selectedPlan && (
        <EmptyState
          icon="store-slash"
          tone="warning"
          title="Couldn’t load the prices."
          message={ERROR_MESSAGES.billingUnavailable}
          action={{ label: 'Try again', onPress: reloadValue }}
        />
      )}
      <Column role="radiogroup" aria-label="Plan" gap="md">
        {plans.map(plan => (
          <PlanCard
            key={plan.id}
            plan={plan}
            savingPct={calculateSavingPct(plan, plans)}
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </Column>
      <PaywallFooter>
        <View role="status">
          {notice && <Banner {...NOTICES[notice]} />}
          {errorCode && (
            <Banner
              icon="circle-exclamation"
              tone="negative"
              message={ERROR_MESSAGES[errorCode]}
            />
          )}
        </View>
        {selectedPlan && (
          <>
            <Button
              label={
                selectedPlan.trialDayCount === null
                  ? 'Subscribe'
                  : `Start ${selectedPlan.trialDayCount}-day free trial`
              }
              isBusy={isBusy}
              onPress={() => buyPlan(selectedPlan.id)}
            />
            <Caption align="center">{describeTerms(selectedPlan)}</Caption>
          </>
        )}
        <Row wrap justify="center" style={styles.links}>
          <TextButton
            label="Restore purchases"
            disabled={isBusy}
            onPress={restorePlan}
          />
          <TextButton
            role="link"
            label="Terms"
            onPress={() =>
              openLink(
                Platform.OS === 'android' ? GOOGLE_TERMS_URL : APPLE_TERMS_URL,
              )
            }
          />
          <TextButton
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </PaywallFooter>
    </>
  );
}
