import { fireEvent, screen } from '@testing-library/react-native';
import {
  getControl,
  pressButton,
  pressControl,
  renderCheckedApp,
  settleApp,
  typeText,
} from '../../../test/appDriver';
import { FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';

async function openSegment(name) {
  await pressButton('First Game');
  await pressControl('tab', name);
}

describe('Wishlist', () => {
  it('distinguishes reported, zero, unpublished and not-loaded days', async () => {
    await renderCheckedApp(({ account, valve }) => {
      account.setWishlist('2027-01-05', [{ adds: 5 }]);
      account.setWishlist('2027-01-08', [{ adds: 3 }]);
      valve.setFault(FAULT_RESPONSES.serverError, {
        params: { date: '2027-01-07' },
      });
    });
    await openSegment('Wishlist');
    const chart = getControl('img', /^Bar chart/);

    const descriptions = [];
    for (let dayIndex = 0; dayIndex < 5; dayIndex++) {
      fireEvent(chart, 'accessibilityAction', {
        nativeEvent: { actionName: 'previous' },
      });
      descriptions.push(chart.props['aria-label']);
    }

    expect(descriptions).toEqual([
      'Jan 9 · Not published yet',
      'Jan 8 · 3 adds',
      'Jan 7 · Not loaded yet',
      'Jan 6 · 0 adds',
      'Jan 5 · 5 adds',
    ]);
  });

  it('starts on the first day for the screen reader action Next day', async () => {
    await renderCheckedApp(({ account }) =>
      account.setWishlist('2027-01-03', [{ adds: 5 }]),
    );
    await openSegment('Wishlist');
    const chart = getControl('img', /^Bar chart/);

    fireEvent(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'next' },
    });

    expect(chart.props['aria-label']).toBe('Jan 3 · 5 adds');
  });

  it('offers 90 days when Valve has published nothing for 7', async () => {
    await renderCheckedApp(({ account }) =>
      account.setWishlist('2026-11-01', [{ adds: 40 }]),
    );
    await openSegment('Wishlist');
    expect(
      screen.getByText('Valve has not published reports for this range.'),
    ).toBeVisible();

    await pressButton('Show 90 days');

    expect(screen.getByTestId('range-total')).toHaveTextContent('40');
  });

  it('marks a past day that was fetched before it ended', async () => {
    const phone = await renderCheckedApp(({ account }) =>
      account.setWishlist('2027-01-09', [{ adds: 5 }]),
    );
    await openSegment('Wishlist');

    phone.clock.advanceDays(1);
    await settleApp(() => phone.services.lifecycle.enterForeground());

    expect(screen.getByLabelText(/^Jan 9: Adds 5/)).toHaveTextContent(/so far/);
  });

  it('reaches stored days when the last 7 are not loaded', async () => {
    const phone = await renderCheckedApp(({ account }) =>
      account.setWishlist('2027-01-08', [{ adds: 40 }]),
    );
    phone.clock.advanceDays(10);
    await settleApp(() => phone.services.lifecycle.enterForeground());
    await openSegment('Wishlist');

    await pressButton('Show 90 days');

    expect(screen.getByTestId('range-total')).toHaveTextContent('40');
  });

  it('adds today to the total that the user enters', async () => {
    await renderCheckedApp(({ account }) =>
      account.setWishlist('2027-01-09', [
        { adds: 50, deletes: 5, purchases: 10, gifts: 1 },
      ]),
    );
    await openSegment('Wishlist');

    await pressButton(/^Total wishlists/);
    await typeText('Total through Jan 8 (GMT)', '1,000');
    await pressButton('Save');

    expect(screen.getByText('1,034')).toBeVisible();
  });

  it('closes the form for one game’s total when a widget opens another game', async () => {
    const phone = await renderCheckedApp(() => {}, {
      appIds: [APP_ID, OTHER_APP_ID],
    });
    await openSegment('Wishlist');
    await pressButton(/^Total wishlists/);
    await typeText('Total through Jan 8 (GMT)', '1,000');

    await settleApp(() =>
      phone.services.widget.pressListeners.emitValue(OTHER_APP_ID),
    );

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('opens Compare on complete days from the trend', async () => {
    await renderCheckedApp(({ account }) => {
      account.setWishlist('2027-01-01', [{ adds: 100 }]);
      account.setWishlist('2027-01-08', [{ adds: 150 }]);
    });
    await openSegment('Wishlist');

    await pressButton('+50.0% weekly trend');

    expect(getControl('tab', 'Complete days')).toBeSelected();
    expect(screen.getByTestId('comparison-Adds')).toHaveTextContent(
      /\+50\.0%$/,
    );
  });
});

describe('Sales', () => {
  it.each([
    [/^Estimated payout/, /\$57\.40$/],
    [/^Refund rate/, /19 of 112 units17\.0%$/],
  ])('shows %s as %s', async (label, expectedText) => {
    await renderCheckedApp(({ account }) =>
      account.setSales('2027-01-08', [
        {
          units: 112,
          returnedUnits: 19,
          grossUsd: 100,
          returnsUsd: 10,
          taxUsd: 8,
        },
      ]),
    );

    await openSegment('Sales');

    expect(getControl('button', label)).toHaveTextContent(expectedText);
  });

  it('explains a figure on a tap', async () => {
    await renderCheckedApp(({ account }) =>
      account.setSales('2027-01-08', [{}]),
    );
    await openSegment('Sales');

    await pressButton(/^Refund rate/);

    expect(screen.getByText(/^Units returned ÷ units sold/)).toBeVisible();
  });

  it.each([
    ['unreleased', 'Not on sale yet.'],
    ['dlc', /^Steam reports its sales under the base game/],
  ])('says why a game of kind %s has no sales', async (kind, expectedText) => {
    await renderCheckedApp(({ account }) => account.setApp(APP_ID, { kind }));

    await openSegment('Sales');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('says how to check the group of a key that returns no sales', async () => {
    await renderCheckedApp(({ account }) => {
      account.hasSalesAccess = false;
    });

    await openSegment('Sales');

    expect(screen.getByText(/belongs to a Financial API Group/)).toBeVisible();
  });
});

describe('Store', () => {
  it.each([
    ['paid', '$19.99'],
    ['free', 'Free'],
    ['unreleased', 'No reviews yet'],
    ['hidden', 'This game has no public store page.'],
  ])('shows a game of kind %s with "%s"', async (kind, expectedText) => {
    await renderCheckedApp(({ account }) => account.setApp(APP_ID, { kind }));

    await openSegment('Store');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('News', () => {
  it.each([
    ['https://example.com/post', ['https://example.com/post']],
    ['steam://uninstall/440', []],
  ])(
    'opens only a web link when the item has %s',
    async (url, expectedUrls) => {
      const body = {
        appnews: {
          newsitems: [
            { gid: '1', title: 'Patch notes', url, date: 1_799_000_000 },
          ],
        },
      };
      const phone = await renderCheckedApp(({ valve }) =>
        valve.setFault({ status: 200, body }, { method: 'GetNewsForApp' }),
      );
      await openSegment('News');

      fireEvent.press(screen.getByText('Patch notes'));

      expect(phone.services.links.openedUrls).toEqual(expectedUrls);
    },
  );
});
