import type { ReactElement } from 'react';
import { ChipGroup } from '../../components/ChipGroup/ChipGroup';
import { DateField } from '../../components/DateField/DateField';
import { EVENT_STYLES } from '../../components/EventIcon/eventStyles';
import { FormSheet } from '../../components/FormSheet/FormSheet';
import { Pair } from '../../components/Pair/Pair';
import { TextField } from '../../components/TextField/TextField';
import {
  MAX_EVENT_NOTE_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
} from '../../config/limits';
import { EVENT_TYPES } from '../../domain/types';
import { useSheetForm } from '../../hooks/useSheetForm';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toastSlice';
import {
  deleteEvent,
  type EventDraft,
  saveEvent,
} from '../../store/thunks/events';
import { countCharacters } from '../../utils/textLength';
import { parseEventForm } from './parseEventForm';

const TYPE_OPTIONS = EVENT_TYPES.map(type => ({
  ...EVENT_STYLES[type],
  value: type,
}));

interface EventSheetProps {
  /** Without an `id`, the sheet creates the event. */
  event: EventDraft & { id?: string };
  onClose(): void;
}

export function EventSheet({
  event: { id, ...initialValues },
  onClose,
}: EventSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { values, errors, setValue, sheetProps } = useSheetForm({
    initialValues,
    parseValues: parseEventForm,
    saveRecord: async draft => {
      await dispatch(saveEvent(draft, id));
      dispatch(showToast('Event saved'));
    },
    onClose,
  });
  const deletion =
    id === undefined
      ? undefined
      : {
          title: 'Delete this event?',
          message: `This deletes “${initialValues.title}” and its marker on your charts.`,
          confirmLabel: 'Delete event',
          onDelete: () => dispatch(deleteEvent(id)),
        };

  return (
    <FormSheet
      title={id ? 'Edit event' : 'New event'}
      submitLabel="Save event"
      deletion={deletion}
      {...sheetProps}>
      <ChipGroup
        label="Type"
        options={TYPE_OPTIONS}
        value={values.type}
        onChange={type => setValue('type', type)}
      />
      <TextField
        isInSheet
        label="Title"
        note={`${countCharacters(values.title)} / ${MAX_EVENT_TITLE_LENGTH}`}
        defaultValue={initialValues.title}
        error={errors.title}
        onChangeText={title => setValue('title', title)}
      />
      <Pair>
        <DateField
          label="Date"
          value={values.date}
          onChange={date => setValue('date', date)}
        />
        <DateField
          label="End date"
          isOptional
          value={values.endDate}
          minimumDate={values.date}
          error={errors.endDate}
          onChange={date => setValue('endDate', date)}
          onClear={() => setValue('endDate', null)}
        />
      </Pair>
      <TextField
        isInSheet
        multiline
        label="Note"
        isOptional
        note={`${countCharacters(values.note)} / ${MAX_EVENT_NOTE_LENGTH}`}
        defaultValue={initialValues.note}
        error={errors.note}
        onChangeText={note => setValue('note', note)}
      />
    </FormSheet>
  );
}
