import { createConnectedPhone } from '../../test/TestPhone';
import { APP_ID, OTHER_APP_ID } from '../../test/valve/ScriptedAccount';

describe('createStore', () => {
  it('notifies subscribers less often than a check stores days', async () => {
    const phone = await createConnectedPhone({
      appIds: [APP_ID, OTHER_APP_ID],
    });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const listener = jest.fn();
    phone.store.subscribe(listener);

    const run = await phone.runCheck();

    expect(run.storedCounts.wishlist).toBe(180);
    expect(listener.mock.calls.length).toBeLessThan(100);
  });
});
