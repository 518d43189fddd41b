import { screen, within } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  renderCheckedApp,
} from '../../../test/appDriver';
import { FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';

describe('Compare', () => {
  it('opens on the last 7 days', async () => {
    await renderCheckedApp(() => {});

    await openTab('Compare');

    expect(screen.getAllByText('Jan 3 – 9 vs Dec 27 – Jan 2')).toHaveLength(2);
  });

  it('says that today is in progress', async () => {
    await renderCheckedApp(() => {});

    await openTab('Compare');

    expect(screen.getByText(/^Today is in progress/)).toBeVisible();
  });

  it('compares the chosen game alone', async () => {
    await renderCheckedApp(
      ({ account }) =>
        account.setSales('2027-01-08', [
          { grossUsd: 10 },
          { appId: OTHER_APP_ID, grossUsd: 20 },
        ]),
      { appIds: [APP_ID, OTHER_APP_ID] },
    );
    await openTab('Compare');

    await pressButton('Game: All games');
    await pressControl('radio', 'Second Game');

    expect(
      within(screen.getByTestId('comparison-Net sales')).getByText('$20.00'),
    ).toBeVisible();
  });

  it('shows no sales rows for an unreleased game', async () => {
    await renderCheckedApp(({ account }) =>
      account.setApp(APP_ID, { kind: 'unreleased' }),
    );

    await openTab('Compare');

    expect(screen.getByText('Not on sale yet.')).toBeVisible();
  });

  it('shows no change while a day is not loaded', async () => {
    await renderCheckedApp(({ account, valve }) => {
      account.setWishlist('2027-01-07', [{ adds: 50 }]);
      valve.setFault(FAULT_RESPONSES.serverError, {
        params: { date: '2027-01-01' },
      });
    });

    await openTab('Compare');

    expect(
      screen.getByText('1 day not loaded yet, so no change is shown.'),
    ).toBeVisible();
    expect(screen.queryByText('+50')).toBeNull();
  });
});
