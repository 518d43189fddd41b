import type { ReactElement } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { RowGroup } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Figure } from '../../components/Figure/Figure';
import { FigureRow } from '../../components/FigureRow/FigureRow';
import { Icon } from '../../components/Icon/Icon';
import { Row } from '../../components/Layout/Layout';
import { MetricCard } from '../../components/MetricCard/MetricCard';
import { NotLoadedState } from '../../components/NotLoadedState/NotLoadedState';
import { Pair } from '../../components/Pair/Pair';
import { ScreenScroll } from '../../components/Screen/Screen';
import { Touchable } from '../../components/Touchable/Touchable';
import { STORE_ORIGIN } from '../../config/hosts';
import type { StoreListing, StoreSnapshot } from '../../domain/types';
import { useLinkOpener } from '../../hooks/useLinkOpener';
import { useTimeAgo } from '../../hooks/useTimeAgo';
import { useAppSelector } from '../../store/hooks';
import { selectStoreSnapshot } from '../../store/selectors';
import { describeReleaseState } from '../../utils/describeStoreData';
import {
  formatCount,
  formatMetric,
  formatStorePrice,
  NO_VALUE,
} from '../../utils/formatNumbers';
import { GameBanners } from './GameBanners';
import { ReviewCard } from './ReviewCard';
import { styles } from './styles';

function PriceCard({
  listing: { price, isFree },
}: {
  listing: StoreListing;
}): ReactElement {
  return (
    <MetricCard icon="tag" tone="positive" title="US price">
      {price ? (
        <AppText variant="section">
          {formatStorePrice(price.priceCents, price.currency)}
        </AppText>
      ) : (
        <AppText variant="section">{isFree ? 'Free' : NO_VALUE}</AppText>
      )}
      {price && price.discountPct > 0 && (
        <Row wrap>
          <Caption style={styles.listPrice}>
            {formatStorePrice(price.listPriceCents, price.currency)}
          </Caption>
          <Badge
            label={`${formatCount(-price.discountPct)}%`}
            tone="positive"
          />
        </Row>
      )}
    </MetricCard>
  );
}

function StoreDetails({
  appId,
  snapshot,
  listing,
}: {
  appId: number;
  snapshot: StoreSnapshot;
  listing: StoreListing;
}): ReactElement {
  const openLink = useLinkOpener();
  const timeAgo = useTimeAgo(
    (snapshot.currentPlayers ?? snapshot.listing)?.fetchedAt ?? null,
  );
  const reviews = snapshot.reviews?.value;
  return (
    <>
      {reviews && <ReviewCard reviews={reviews} />}
      <Pair>
        <MetricCard icon="users" tone="accent" title="Playing now">
          <Figure
            variant="section"
            text={formatMetric(snapshot.currentPlayers?.value ?? null, 'count')}
            isIncomplete={!snapshot.currentPlayers}
          />
        </MetricCard>
        <PriceCard listing={listing} />
      </Pair>
      <RowGroup>
        <FigureRow
          label="Release state"
          value={describeReleaseState(snapshot) ?? 'Unknown'}
        />
        {listing.releaseDateText !== '' && (
          <FigureRow label="Release date" value={listing.releaseDateText} />
        )}
        <Touchable
          role="link"
          onPress={() => openLink(`${STORE_ORIGIN}/app/${appId}/`)}
          style={styles.linkRow}>
          <AppText>Open store page</AppText>
          <Icon
            name="arrow-up-right-from-square"
            size={13}
            color="textSecondary"
          />
        </Touchable>
      </RowGroup>
      <Caption align="center">Store data from {timeAgo}</Caption>
    </>
  );
}

export function StoreSegment({ appId }: { appId: number }): ReactElement {
  const snapshot = useAppSelector(state => selectStoreSnapshot(state, appId));
  const { listing } = snapshot;
  return (
    <ScreenScroll>
      <GameBanners appId={appId} />
      {!listing && (
        <NotLoadedState
          appId={appId}
          icon="store"
          title="Store data is not loaded yet."
        />
      )}
      {listing?.value === null && (
        <EmptyState
          icon="eye-slash"
          title="This game has no public store page."
          message="Its price, reviews and players appear here once the page is visible in the US store."
        />
      )}
      {listing?.value && (
        <StoreDetails
          appId={appId}
          snapshot={snapshot}
          listing={listing.value}
        />
      )}
    </ScreenScroll>
  );
}
