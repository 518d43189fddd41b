import uuid from 'react-native-uuid';
import type { GameEvent } from '../../domain/types';
import type { AppThunk } from '../types';
import { assertProFeature } from './assertProFeature';

export type EventDraft = Omit<GameEvent, 'id'>;

/** Replaces the event with `id`, or adds a new one. */
export const saveEvent =
  (draft: EventDraft, id: string = uuid.v4()): AppThunk =>
  async (_dispatch, getState, { database }) => {
    assertProFeature(getState(), 'events');
    await database.updateData(data => ({
      ...data,
      events: [
        ...data.events.filter(event => event.id !== id),
        { ...draft, id },
      ],
    }));
  };

export const deleteEvent =
  (id: string): AppThunk =>
  async (_dispatch, getState, { database }) => {
    assertProFeature(getState(), 'events');
    await database.updateData(data => ({
      ...data,
      events: data.events.filter(event => event.id !== id),
    }));
  };
