import { screen } from '@testing-library/react-native';
import { setBackgroundEnabled } from './src/store/thunks/alerts';
import {
  openSetting,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from './test/appDriver';
import { createConnectedPhone } from './test/TestPhone';
import { APP_ID, OTHER_APP_ID } from './test/valve/ScriptedAccount';

describe('App', () => {
  it('shows the stored figures after a restart without a request', async () => {
    const phone = await createConnectedPhone();
    phone.account.setSales('2027-01-08', [{ grossUsd: 19.99 }]);
    await phone.runCheck();
    phone.valve.requests = [];

    await renderApp(phone);

    expect(screen.getByTestId('lead-figure')).toHaveTextContent('$19.99');
    expect(phone.valve.requests).toEqual([]);
  });

  it.each([
    ['goals', '{', 'Couldn’t open your data'],
    ['formatVersion', '2', 'Launchtally needs an update'],
  ])(
    'shows an error screen when %s holds %s',
    async (storageKey, value, expectedTitle) => {
      const phone = await createConnectedPhone();
      phone.storage.values.set(storageKey, value);

      await renderApp(phone);

      expect(screen.getByText(expectedTitle)).toBeVisible();
    },
  );

  it('opens the Dashboard when Try again can read storage', async () => {
    const phone = await createConnectedPhone();
    jest
      .spyOn(phone.storage, 'getMany')
      .mockRejectedValueOnce(new Error('Database is locked'));
    await renderApp(phone);

    await pressButton('Try again');

    expect(screen.getByText('First Game')).toBeVisible();
  });

  it('returns to Welcome when unreadable data is deleted', async () => {
    const phone = await createConnectedPhone();
    phone.storage.values.set('games', '{');
    await renderApp(phone);

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(screen.getByText('Try preview')).toBeVisible();
  });

  it('recovers from a render error through the recovery screen', async () => {
    const phone = await renderApp(await createConnectedPhone({ isPro: true }));
    phone.services.DatePicker = () => {
      throw new Error('DatePicker failed to render');
    };
    await openSetting('Export CSV');
    await pressControl('tab', 'Custom');
    // React logs each error that a boundary catches.
    const consoleError = jest
      .spyOn(console, 'error')
      .mockImplementationOnce(() => {});

    await pressButton(/^From:/);
    consoleError.mockClear();
    expect(screen.getByText('This screen ran into a problem')).toBeVisible();
    await pressButton('Start again');

    expect(screen.getByText('First Game')).toBeVisible();
  });

  it.each(['notifications', 'widget'])(
    'opens the game of a press on %s',
    async serviceName => {
      const phone = await renderApp(
        await createConnectedPhone({ appIds: [APP_ID, OTHER_APP_ID] }),
      );

      await settleApp(() =>
        phone.services[serviceName].pressListeners.emitValue(OTHER_APP_ID),
      );

      expect(screen.getByText('App 570 · Released')).toBeVisible();
    },
  );

  it('opens the game of the alert that launched the app', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    jest
      .spyOn(phone.services.notifications, 'onAlertPress')
      .mockImplementationOnce(listener => {
        listener(APP_ID);
        return () => {};
      });

    await renderApp(phone);

    expect(screen.getByText('App 440 · Released')).toBeVisible();
  });

  it('shows a message when an alert names a game that was removed', async () => {
    const phone = await renderApp(await createConnectedPhone());

    await settleApp(() =>
      phone.services.notifications.pressListeners.emitValue(OTHER_APP_ID),
    );

    expect(screen.getByText('You no longer track this game.')).toBeVisible();
  });

  it('keeps background checks scheduled after the UI unmounts', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    await phone.dispatch(setBackgroundEnabled(true));
    await renderApp(phone);

    screen.unmount();

    expect(phone.services.scheduler.task).not.toBeNull();
  });

  it('schedules background checks again once the system stops restricting them', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    const { scheduler, lifecycle } = phone.services;
    await phone.dispatch(setBackgroundEnabled(true));
    scheduler.isRestrictedBySystem = true;
    await renderApp(phone);
    Object.assign(scheduler, { task: null, isRestrictedBySystem: false });

    await settleApp(() => lifecycle.enterForeground());

    expect(scheduler.task).not.toBeNull();
  });
});
