import { EVENT_DRAFT } from '../../../test/fixtures/drafts';
import { createConnectedPhone } from '../../../test/TestPhone';
import { deleteEvent, saveEvent } from './events';

it('replaces the event that has the same id', async () => {
  const phone = await createConnectedPhone({ isPro: true });
  await phone.dispatch(saveEvent(EVENT_DRAFT, 'first'));

  await phone.dispatch(saveEvent({ ...EVENT_DRAFT, title: 'Demo' }, 'first'));
  await phone.restartApp();

  expect(phone.data.events).toMatchObject([{ id: 'first', title: 'Demo' }]);
});

it('deletes only the event with the given id', async () => {
  const phone = await createConnectedPhone({ isPro: true });
  await phone.dispatch(saveEvent(EVENT_DRAFT, 'first'));
  await phone.dispatch(saveEvent(EVENT_DRAFT, 'second'));

  await phone.dispatch(deleteEvent('first'));

  expect(phone.data.events).toMatchObject([{ id: 'second' }]);
});
