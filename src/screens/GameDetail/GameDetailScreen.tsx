import { type ComponentType, type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen, ScreenScroll } from '../../components/Screen/Screen';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { WEEK_DAY_COUNT } from '../../domain/reportDates';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectGame } from '../../store/selectors';
import type { ReportSegmentProps } from './ChartCard';
import { GameHeader, type Segment } from './GameHeader';
import { NewsSegment } from './NewsSegment';
import { SalesSegment } from './SalesSegment';
import { StoreSegment } from './StoreSegment';
import { WishlistSegment } from './WishlistSegment';

const SEGMENTS: Record<Segment, ComponentType<ReportSegmentProps>> = {
  wishlist: WishlistSegment,
  sales: SalesSegment,
  store: StoreSegment,
  news: NewsSegment,
};

export function GameDetailScreen({
  route,
}: ScreenProps<'GameDetail'>): ReactElement {
  const { appId } = route.params;
  const game = useAppSelector(state => selectGame(state, appId));
  const [segment, setSegment] = useState<Segment>('wishlist');
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  if (!game) {
    return (
      <StackScreen>
        <ScreenScroll>
          <EmptyState
            icon="gamepad"
            title="You no longer track this game."
            message="Go back to see your other games."
          />
        </ScreenScroll>
      </StackScreen>
    );
  }
  const SegmentContent = SEGMENTS[segment];
  // An alert or a widget can change appId while a form is open. The key closes
  // that form, which would otherwise save its text to the other game.
  return (
    <Screen key={appId}>
      <GameHeader game={game} segment={segment} onSegmentChange={setSegment} />
      <SegmentContent
        appId={appId}
        dayCount={dayCount}
        onDayCountChange={setDayCount}
      />
    </Screen>
  );
}
