import {
  MAX_EVENT_NOTE_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
} from '../../config/limits';
import type { FormResult } from '../../hooks/useSheetForm';
import type { EventDraft } from '../../store/thunks/events';
import { parseRequiredText } from '../../utils/fieldParsers';
import { validateLength } from '../../utils/textLength';

export function parseEventForm(
  values: EventDraft,
): FormResult<EventDraft, EventDraft> {
  const title = parseRequiredText(
    values.title,
    MAX_EVENT_TITLE_LENGTH,
    'Enter a title.',
  );
  const noteError = validateLength(values.note, MAX_EVENT_NOTE_LENGTH);
  const endDateError =
    values.endDate !== null && values.endDate < values.date
      ? 'It can’t end before it starts.'
      : undefined;
  if (title.value === undefined || noteError || endDateError) {
    return {
      errors: { title: title.problem, note: noteError, endDate: endDateError },
    };
  }
  return {
    record: { ...values, title: title.value, note: values.note.trim() },
  };
}
