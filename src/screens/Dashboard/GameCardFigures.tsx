import isEqual from 'lodash/isEqual';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Caption } from '../../components/AppText/AppText';
import { Figure } from '../../components/Figure/Figure';
import { Row } from '../../components/Layout/Layout';
import { DAY_MS } from '../../config/durations';
import { useAppSelector } from '../../store/hooks';
import { selectIsChecking, selectStoreSnapshot } from '../../store/selectors';
import { selectCardFigures } from '../../store/selectors/gameCard';
import { getSignColor } from '../../styles/colors';
import { describeNotLoadedDays } from '../../utils/describeCoverage';
import { formatShortDate } from '../../utils/formatDates';
import {
  addPlusSign,
  formatCount,
  formatMetric,
  NO_VALUE,
} from '../../utils/formatNumbers';
import { useStyles } from './styles';

/** An older count cannot be called "now". */
const MAX_PLAYER_COUNT_AGE_MS = DAY_MS;

interface CardFigureProps extends ComponentProps<typeof Figure> {
  label: string;
}

function CardFigure({ label, ...figureProps }: CardFigureProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cardFigure}>
      <Caption>{label}</Caption>
      <Figure {...figureProps} />
    </View>
  );
}

interface GameCardFiguresProps {
  appId: number;
  isReadOnly: boolean;
}

export function GameCardFigures({
  appId,
  isReadOnly,
}: GameCardFiguresProps): ReactElement {
  const { wishlistWeek, salesWeek, noSalesReason, balance } = useAppSelector(
    state => selectCardFigures(state, appId),
    isEqual,
  );
  const snapshot = useAppSelector(state => selectStoreSnapshot(state, appId));
  const playerCount = useAppSelector(({ device }) => {
    const players = snapshot.currentPlayers;
    return players &&
      device.currentTime - players.fetchedAt < MAX_PLAYER_COUNT_AGE_MS
      ? players.value
      : null;
  });
  const notLoadedSalesDayCount = noSalesReason
    ? 0
    : salesWeek.notLoadedDayCount;
  const coverageNote = describeNotLoadedDays(
    Math.max(wishlistWeek.notLoadedDayCount, notLoadedSalesDayCount),
  );
  const isLoading = useAppSelector(
    state => !isReadOnly && coverageNote !== null && selectIsChecking(state),
  );
  return (
    <>
      <Row wrap align="flex-start">
        {balance && (
          <CardFigure
            label="Total wishlists"
            text={
              balance.status === 'known'
                ? formatCount(balance.balance)
                : NO_VALUE
            }
            isIncomplete={!isReadOnly && balance.status === 'notLoaded'}
          />
        )}
        <CardFigure
          label="Wishlist net"
          text={addPlusSign(formatMetric(wishlistWeek.totals, 'count'))}
          color={getSignColor(wishlistWeek.totals)}
          isIncomplete={isLoading && wishlistWeek.notLoadedDayCount > 0}
        />
        {!balance && (
          <CardFigure
            label="Net sales"
            text={formatMetric(noSalesReason ? null : salesWeek.totals, 'usd')}
            isIncomplete={isLoading && notLoadedSalesDayCount > 0}
          />
        )}
        <CardFigure
          label="Playing now"
          text={formatMetric(playerCount, 'count')}
          isIncomplete={!isReadOnly && !snapshot.currentPlayers}
        />
      </Row>
      {coverageNote !== null && !isLoading && <Caption>{coverageNote}</Caption>}
      {balance?.status === 'known' && coverageNote !== null && !isLoading && (
        <Caption>
          Total wishlists through {formatShortDate(balance.throughDate)}
        </Caption>
      )}
      {balance?.status === 'needsEntry' && (
        <Caption>Open this game to enter its total wishlists.</Caption>
      )}
    </>
  );
}
