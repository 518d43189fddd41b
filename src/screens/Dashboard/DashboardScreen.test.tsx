import { screen, within } from '@testing-library/react-native';
import {
  getControl,
  pressButton,
  pressControl,
  renderApp,
  renderCheckedApp,
  settleApp,
  typeText,
} from '../../../test/appDriver';
import { createConnectedPhone } from '../../../test/TestPhone';
import { FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';
import { applyWishlistDay } from '../../domain/dailyTotalsUpdates';
import { updateDailyTotals } from '../../domain/storedData';
import { ZERO_WISHLIST_TOTALS } from '../../domain/wishlistTotals';
import { replaceData } from '../../store/slices/dataSlice';

const TWO_GAMES = { appIds: [APP_ID, OTHER_APP_ID] };

function getGameCard(appId) {
  return screen.getByTestId(`game-card-${appId}`);
}

describe('Dashboard', () => {
  it('labels yesterday’s figure while today is not published', async () => {
    await renderCheckedApp(({ account }) =>
      account.setWishlist('2027-01-08', [{ adds: 12 }]),
    );

    expect(screen.getByText('Yesterday · GMT')).toBeVisible();
  });

  it('leads with wishlists when there are no sales', async () => {
    await renderCheckedApp(({ account }) =>
      account.setWishlist('2027-01-08', [{ adds: 1200 }]),
    );

    expect(screen.getByTestId('lead-figure')).toHaveTextContent('1,200');
  });

  it('shows no $0 for a key without sales access', async () => {
    await renderCheckedApp(({ account }) => {
      account.hasSalesAccess = false;
    });

    expect(screen.getByText('This key returns no sales')).toBeVisible();
    expect(screen.queryByText(/\$0/)).toBeNull();
  });

  it('leads an unreleased game’s card with its total wishlists', async () => {
    await renderCheckedApp(({ account }) => {
      account.setApp(APP_ID, {
        kind: 'unreleased',
        firstWishlistDate: '2026-12-01',
      });
      account.setWishlist('2026-12-01', [{ adds: 1500 }]);
    });

    expect(getGameCard(APP_ID)).toHaveTextContent(
      /Coming soonTotal wishlists1,500/,
    );
  });

  it('estimates the payout of the month so far across games', async () => {
    await renderCheckedApp(({ account }) => {
      account.setSales('2026-12-31', [{ grossUsd: 1000 }]);
      account.setSales('2027-01-01', [
        { grossUsd: 100 },
        { appId: OTHER_APP_ID, grossUsd: 100, shareTier: 2 },
      ]);
    }, TWO_GAMES);

    expect(getControl('button', /^Estimated payout/)).toHaveTextContent(
      /January so far.*\$150$/,
    );
  });

  it('says how many days a total lacks after a partial check', async () => {
    await renderCheckedApp(({ account, valve }) => {
      account.setSales('2027-01-07', [{ grossUsd: 5 }]);
      account.setSales('2027-01-08', [{ grossUsd: 10 }]);
      valve.setFault(FAULT_RESPONSES.serverError, {
        method: 'GetDetailedSales',
        params: { date: '2027-01-07' },
      });
    });

    expect(
      screen.getByText(/^Some data didn’t load. Valve is unavailable/),
    ).toBeVisible();
    expect(
      screen.getByText('$10 in 7 days · 1 day not loaded yet'),
    ).toBeVisible();
  });

  it('shows no player count that is more than a day old', async () => {
    const phone = await renderCheckedApp(() => {});

    phone.clock.advanceDays(2);
    await settleApp(() => phone.services.lifecycle.enterForeground());

    expect(getGameCard(APP_ID)).toHaveTextContent(/Playing now—/);
  });

  it('runs a check on pull-to-refresh', async () => {
    const phone = await renderApp(await createConnectedPhone());

    await settleApp(
      screen.getByTestId('dashboard-list').props.refreshControl.props.onRefresh,
    );

    expect(phone.data.checkRuns).toMatchObject([
      { kind: 'manual', status: 'ok' },
    ]);
  });

  it('moves the 7-day range when the date changes while the app is open', async () => {
    const phone = await renderCheckedApp(({ account }) => {
      account.setSales('2027-01-03', [{ grossUsd: 100 }]);
      account.setSales('2027-01-09', [{ grossUsd: 10 }]);
    });

    phone.clock.advanceDays(1);
    await settleApp(() => phone.services.lifecycle.enterForeground());

    expect(screen.getByTestId('lead-figure')).toHaveTextContent('$10');
  });

  it('leaves read-only games out of the totals after a downgrade', async () => {
    const phone = await renderCheckedApp(
      ({ account }) =>
        account.setSales('2027-01-08', [
          { grossUsd: 10 },
          { appId: OTHER_APP_ID, grossUsd: 20 },
        ]),
      TWO_GAMES,
    );

    await settleApp(() => phone.services.billing.expireSubscription());

    expect(screen.getByText('1 of 2 games')).toBeVisible();
    expect(screen.getByTestId('lead-figure')).toHaveTextContent('$10');
    expect(getGameCard(OTHER_APP_ID)).toHaveTextContent(/Read-only/);
  });

  it('marks a game that the key can no longer read', async () => {
    await renderCheckedApp(
      ({ account }) => account.removeApp(OTHER_APP_ID),
      TWO_GAMES,
    );

    expect(getGameCard(OTHER_APP_ID)).toHaveTextContent(
      /Not in this partner account$/,
    );
  });

  it('renders only one card and the totals when that game’s day is stored', async () => {
    const phone = await renderCheckedApp(() => {}, TWO_GAMES);
    const elements = {
      totals: screen.getByTestId('lead-figure'),
      card: within(getGameCard(APP_ID)).getByText('Wishlist net'),
      otherCard: within(getGameCard(OTHER_APP_ID)).getByText('Wishlist net'),
      list: screen.getByTestId('dashboard-list'),
      checkButton: screen.getByText('Check now'),
    };
    // Each render gives an element a new props object.
    const previousProps = Object.values(elements).map(element => element.props);
    const day = {
      totals: { ...ZERO_WISHLIST_TOTALS, adds: 7 },
      fetchedAt: phone.clock.getTime(),
      rowCount: 1,
    };
    const data = updateDailyTotals(phone.data, [APP_ID], totals =>
      applyWishlistDay(totals, '2027-01-09', day, null),
    );

    await settleApp(() => phone.dispatch(replaceData(data)));

    const renderedNames = Object.keys(elements).filter(
      name => !previousProps.includes(elements[name].props),
    );
    expect(renderedNames).toEqual(['totals', 'card']);
  });

  it('does not render a card when a day before its week is stored', async () => {
    const phone = await renderCheckedApp(() => {});
    const label = within(getGameCard(APP_ID)).getByText('Wishlist net');
    const previousProps = label.props;
    const day = {
      totals: { ...ZERO_WISHLIST_TOTALS, adds: 7 },
      fetchedAt: phone.clock.getTime(),
      rowCount: 1,
    };
    const data = updateDailyTotals(phone.data, [APP_ID], totals =>
      applyWishlistDay(totals, '2026-12-01', day, null),
    );

    await settleApp(() => phone.dispatch(replaceData(data)));

    expect(label.props).toBe(previousProps);
  });
});

describe('a publisher’s Dashboard', () => {
  function renderGames(appIds) {
    return renderCheckedApp(
      async phone => {
        appIds.forEach(appId => phone.account.setApp(appId));
        await phone.addGames(appIds);
        phone.account.setSales(
          '2027-01-08',
          appIds.map(appId => ({ appId, grossUsd: appId })),
        );
      },
      { appIds: [], isPro: true },
    );
  }

  function listCardIds() {
    return screen.getAllByTestId(/^game-card-/).map(card => card.props.testID);
  }

  it('has no filter with five games', async () => {
    await renderGames([1, 2, 3, 4, 5]);

    expect(screen.queryByLabelText('Filter by name')).toBeNull();
  });

  it('filters six games by name', async () => {
    await renderGames([1, 2, 3, 4, 5, 6]);

    await typeText('Filter by name', ' game 5');

    expect(listCardIds()).toEqual(['game-card-5']);
  });

  it('sorts six games by net sales', async () => {
    await renderGames([1, 2, 3, 4, 5, 6]);

    await pressButton(/^Sort by/);
    await pressControl('radio', 'Net sales');

    expect(listCardIds().slice(0, 2)).toEqual(['game-card-6', 'game-card-5']);
  });
});
