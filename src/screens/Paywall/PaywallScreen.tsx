import { type ReactElement, useEffect } from 'react';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectHasProFeatures } from '../../store/selectors';
import { Paywall } from './Paywall';

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const feature = route.params?.feature;
  const hasProFeatures = useAppSelector(selectHasProFeatures);

  // A user who came from a locked feature returns to it after the purchase.
  useEffect(() => {
    if (feature && hasProFeatures && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [feature, hasProFeatures, navigation]);

  return <Paywall feature={feature} />;
}
