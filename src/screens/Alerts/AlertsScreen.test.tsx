import { screen } from '@testing-library/react-native';
import {
  openSetting,
  pressButton,
  renderApp,
  renderCheckedApp,
  settleApp,
  typeText,
} from '../../../test/appDriver';
import { createConnectedPhone } from '../../../test/TestPhone';
import { APP_ID } from '../../../test/valve/ScriptedAccount';
import { listDates } from '../../domain/reportDates';
import { setAlertThreshold } from '../../store/thunks/alerts';

describe('Alerts', () => {
  it('hints at the typical daily adds of each game', async () => {
    await renderCheckedApp(
      ({ account }) => {
        for (const date of listDates({
          startDate: '2026-12-26',
          endDate: '2027-01-08',
        })) {
          account.setWishlist(date, [{ adds: 42 }]);
        }
      },
      { isPro: true },
    );

    await openSetting('Alerts');

    expect(screen.getByText('A typical day has 42 adds')).toBeVisible();
  });

  it('requests the permission when the first threshold is saved', async () => {
    const phone = await renderApp(await createConnectedPhone({ isPro: true }));
    await openSetting('Alerts');
    await pressButton('First Game');
    await typeText('Alert threshold', '100');

    await pressButton('Save');

    expect(phone.services.push.permission).toBe('granted');
  });

  it('turns an alert off when its threshold is cleared', async () => {
    const phone = await createConnectedPhone({ isPro: true });
    await phone.dispatch(setAlertThreshold(APP_ID, 100));
    await renderApp(phone);
    await openSetting('Alerts');
    await pressButton('First Game');
    await typeText('Alert threshold', '');

    await pressButton('Save');

    expect(phone.data.games[0].alertThreshold).toBeNull();
  });

  it('links to system settings after the permission is denied', async () => {
    const phone = await renderApp(await createConnectedPhone({ isPro: true }));
    phone.services.push.promptAnswer = 'denied';
    await openSetting('Alerts');

    await pressButton('Allow notifications');
    await pressButton('Open settings');

    expect(phone.services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('removes the restriction notice when the user returns from system settings', async () => {
    const phone = await renderApp(await createConnectedPhone({ isPro: true }));
    phone.services.scheduler.isRestrictedBySystem = true;
    await openSetting('Alerts');
    const notice = screen.getByText(
      'Your phone restricts background activity.',
    );

    phone.services.scheduler.isRestrictedBySystem = false;
    await settleApp(() => phone.services.lifecycle.enterForeground());

    expect(notice).not.toBeOnTheScreen();
  });
});
