import { type ReactElement, useState } from 'react';
import { AddButton } from '../../components/AddButton/AddButton';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Column } from '../../components/Layout/Layout';
import { LeavePreviewDialog } from '../../components/LeavePreviewDialog/LeavePreviewDialog';
import { ScreenList } from '../../components/Screen/Screen';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import type { GameEvent } from '../../domain/types';
import { usePreviewMode } from '../../hooks/usePreviewMode';
import { useAppSelector } from '../../store/hooks';
import { selectEvents, selectLocalDate } from '../../store/selectors';
import type { EventDraft } from '../../store/thunks/events';
import { EventCard } from './EventCard';
import { EventSheet } from './EventSheet';
import { getEventTiming, sortEvents } from './eventTiming';

export function EventList({ appId }: { appId: number }): ReactElement {
  const { isPreview } = usePreviewMode();
  const today = useAppSelector(selectLocalDate);
  const events = useAppSelector(selectEvents).filter(
    event => event.appId === appId,
  );
  const [editedEvent, setEditedEvent] = useState<GameEvent | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const sortedEvents = sortEvents(events, today);
  const timings = sortedEvents.map(event => getEventTiming(event, today));
  const newEvent: EventDraft = {
    appId,
    type: 'announcement',
    title: '',
    date: today,
    endDate: null,
    note: '',
  };
  const addAction = { label: 'Add event', onPress: () => setIsAdding(true) };
  const stopAdding = (): void => setIsAdding(false);

  return (
    <>
      <ScreenList
        hasGaps
        hasAddButton
        data={sortedEvents}
        keyExtractor={event => event.id}
        renderItem={({ item, index }) => (
          <Column gap="md">
            {timings[index] !== timings[index - 1] && (
              <SectionTitle title={getEventTiming(item, today)} />
            )}
            <EventCard
              event={item}
              today={today}
              onPress={() => setEditedEvent(item)}
            />
          </Column>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-day"
            title="No events yet"
            message="Log a festival, demo or discount to mark it on your charts and see what it changed."
            action={addAction}
            isActionPrimary
          />
        }
      />
      {events.length > 0 && <AddButton {...addAction} />}
      {editedEvent && (
        <EventSheet event={editedEvent} onClose={() => setEditedEvent(null)} />
      )}
      {isAdding && !isPreview && (
        <EventSheet event={newEvent} onClose={stopAdding} />
      )}
      {isAdding && isPreview && (
        <LeavePreviewDialog
          title="Add your own event?"
          destination={{ name: 'Tabs', params: { screen: 'Events' } }}
          onClose={stopAdding}
        />
      )}
    </>
  );
}
