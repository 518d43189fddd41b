import { screen, within } from '@testing-library/react-native';
import {
  getControl,
  pickDate,
  pressButton,
  pressControl,
  renderCheckedApp,
} from '../../../test/appDriver';

async function openBreakdown() {
  const phone = await renderCheckedApp(
    ({ account }) => {
      account.setWishlist('2027-01-08', [
        { adds: 25 },
        { adds: 75, countryCode: 'CN' },
      ]);
      account.setWishlist('2026-12-24', [{ adds: 900 }]);
    },
    { isPro: true },
  );
  await pressButton('First Game');
  await pressButton('Breakdown');
  return phone;
}

function listRowTexts() {
  return screen.getAllByTestId('breakdown-row').map(row =>
    within(row)
      .getAllByText(/./)
      .map(text => text.props.children),
  );
}

describe('Breakdown', () => {
  it('ranks languages by their readable names, with shares', async () => {
    await openBreakdown();

    await pressControl('radio', 'Language');

    expect(listRowTexts()).toEqual([
      ['Simplified Chinese', '75', '75.0%'],
      ['English', '25', '25.0%'],
    ]);
  });

  it('totals a custom date range', async () => {
    await openBreakdown();

    await pressButton(/^Date range/);
    await pressControl('tab', 'Custom');
    await pickDate('From', '2026-12-24');
    await pressButton('Done');

    expect(screen.getByTestId('breakdown-total')).toHaveTextContent('1,000');
  });

  it('switches to adds for the platform dimension', async () => {
    await openBreakdown();
    await pressButton(/^Metric/);
    await pressControl('radio', 'Removals');

    await pressControl('radio', 'Platform');

    expect(getControl('button', 'Metric: Wishlist adds')).toBeVisible();
  });

  it('loads an unreadable day again through Try again', async () => {
    const phone = await openBreakdown();
    phone.storage.values.set('wishlist/440/2027-01-08', '{');
    await pressControl('radio', 'Region');

    await pressButton('Try again');

    expect(screen.getByTestId('breakdown-total')).toHaveTextContent('100');
  });
});
