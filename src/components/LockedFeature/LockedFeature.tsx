import type { ReactElement } from 'react';
import type { ProFeature } from '../../domain/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Badge } from '../Badge/Badge';
import { Button } from '../Button/Button';
import { RowGroup } from '../Card/Card';
import { InfoRow, type InfoRowProps } from '../InfoRow/InfoRow';
import { ScreenScroll } from '../Screen/Screen';
import { SectionTitle } from '../SectionTitle/SectionTitle';

interface LockedFeatureProps {
  feature: ProFeature;
  title: string;
  benefits: InfoRowProps[];
}

/** The content of a paid tab on the free plan. */
export function LockedFeature({
  feature,
  title,
  benefits,
}: LockedFeatureProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenScroll>
      <SectionTitle
        title={title}
        accessory={<Badge label="Pro" icon="lock" tone="primary" />}
      />
      <RowGroup>
        {benefits.map(benefit => (
          <InfoRow key={benefit.title} {...benefit} />
        ))}
      </RowGroup>
      <Button
        label="See Launchtally Pro"
        onPress={() => navigation.navigate('Paywall', { feature })}
      />
    </ScreenScroll>
  );
}
