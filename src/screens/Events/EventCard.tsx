import type { ReactElement, ReactNode } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Card } from '../../components/Card/Card';
import { EventIcon } from '../../components/EventIcon/EventIcon';
import { EVENT_STYLES } from '../../components/EventIcon/eventStyles';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { Column, Row } from '../../components/Layout/Layout';
import { Touchable } from '../../components/Touchable/Touchable';
import { countDaysBetween } from '../../domain/reportDates';
import type { GameEvent, IsoDate } from '../../domain/types';
import { formatNearbyDate } from '../../utils/formatDates';
import { formatQuantity } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { EventLiftPanel } from './EventLiftPanel';
import { styles } from './styles';

interface EventCardProps {
  event: GameEvent;
  today: IsoDate;
  onPress(): void;
}

function renderCountdown({ date }: GameEvent, today: IsoDate): ReactNode {
  const dayCount = countDaysBetween(today, date);
  const label =
    dayCount === 1 ? 'tomorrow' : `in ${formatQuantity(dayCount, 'day')}`;
  return dayCount > 0 && <Badge label={label} />;
}

export function EventCard({
  event,
  today,
  onPress,
}: EventCardProps): ReactElement {
  const { type, title, date, endDate, note } = event;
  const datesText =
    formatNearbyDate(date, today) +
    (endDate ? ` – ${formatNearbyDate(endDate, today)}` : '');
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Edits the event"
        onPress={onPress}
        style={styles.summary}>
        <Row gap="md">
          <EventIcon type={type} />
          <Column grow>
            <LabeledValue value={renderCountdown(event, today)}>
              <AppText variant="item">{title}</AppText>
              <Caption>
                {joinDetails(EVENT_STYLES[type].label, datesText)}
              </Caption>
            </LabeledValue>
          </Column>
        </Row>
        {note !== '' && (
          <AppText color="textSecondary" numberOfLines={2}>
            {note}
          </AppText>
        )}
      </Touchable>
      {date <= today && <EventLiftPanel event={event} />}
    </Card>
  );
}
