import { screen } from '@testing-library/react-native';
import {
  getControl,
  openTab,
  pickDate,
  pressButton,
  renderApp,
  renderCheckedApp,
  typeText,
} from '../../../test/appDriver';
import { EVENT_DRAFT } from '../../../test/fixtures/drafts';
import { createConnectedPhone } from '../../../test/TestPhone';
import { listDates } from '../../domain/reportDates';
import { saveEvent } from '../../store/thunks/events';

async function openNewEvent() {
  const phone = await renderApp(await createConnectedPhone({ isPro: true }));
  await openTab('Events');
  await pressButton('Add event');
  return phone;
}

describe('Events', () => {
  it.each([
    ['Title', 'Enter a title.', '   '],
    ['Title', 'Use at most 80 characters.', 'a'.repeat(81)],
    ['Note', 'Use at most 500 characters.', 'a'.repeat(501)],
  ])('refuses the %s with "%s"', async (label, expectedMessage, text) => {
    const phone = await openNewEvent();
    await typeText(label, text);

    await pressButton('Save event');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(phone.data.events).toEqual([]);
  });

  it('refuses an end date before the date', async () => {
    await openNewEvent();
    await pickDate('End date', '2027-01-10');
    await pickDate('Date', '2027-01-20');

    await pressButton('Save event');

    expect(
      screen.getByText('It can’t end before it starts.'),
    ).toBeOnTheScreen();
  });

  it('counts down to an upcoming event', async () => {
    await openNewEvent();
    await typeText('Title', 'Launch');
    await pickDate('Date', '2027-01-21');

    await pressButton('Save event');

    expect(screen.getByText('Upcoming')).toBeVisible();
    expect(screen.getByText('in 12 days')).toBeVisible();
  });

  it('keeps the typed event for another attempt after a failed write', async () => {
    const phone = await openNewEvent();
    await typeText('Title', 'Launch');
    phone.storage.failWrites();
    await pressButton('Save event');
    expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
    phone.storage.allowWrites();

    await pressButton('Save event');

    expect(phone.data.events).toMatchObject([{ title: 'Launch' }]);
  });

  it('asks before it discards typed text', async () => {
    await openNewEvent();
    await typeText('Title', 'Launch');

    await pressButton('Close sheet');

    expect(
      screen.getByText('Discard your changes?', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  it('shows the lift of a past event and the event that overlaps it', async () => {
    await renderCheckedApp(
      async ({ account, dispatch }) => {
        for (const date of listDates({
          startDate: '2026-12-23',
          endDate: '2027-01-08',
        })) {
          account.setWishlist(date, [{ adds: date < '2027-01-06' ? 10 : 30 }]);
        }
        await dispatch(saveEvent(EVENT_DRAFT));
        await dispatch(
          saveEvent({ ...EVENT_DRAFT, title: 'Demo', date: '2027-01-08' }),
        );
      },
      { isPro: true },
    );

    await openTab('Events');

    expect(getControl('button', '+60 (3.0×)')).toHaveTextContent(
      /Overlaps with Demo\.$/,
    );
  });
});
