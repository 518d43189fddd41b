import type { PropsWithChildren, ReactNode } from 'react';
import type { ProFeature } from '../../domain/plan';
import { useAppSelector } from '../../store/hooks';
import { selectHasProFeatures } from '../../store/selectors';
import { Paywall } from './Paywall';

/** Shows the Paywall in place of a paid screen, which appears after a purchase. */
export function ProGate({
  feature,
  children,
}: PropsWithChildren<{ feature: ProFeature }>): ReactNode {
  return useAppSelector(selectHasProFeatures) ? (
    children
  ) : (
    <Paywall feature={feature} />
  );
}
