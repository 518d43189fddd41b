import { runInThisContext } from 'node:vm';
import { screen, within } from '@testing-library/react-native';
import { listDates } from '../../src/domain/reportDates';
import { openTab, pressButton, pressControl, renderApp } from '../appDriver';
import { createConnectedPhone } from '../TestPhone';

// Jest gives tests a copy of process.env, and only the original sets the time zone.
const { env: nodeEnvironment } = runInThisContext('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterAll(() => {
  nodeEnvironment.TZ = originalTimeZone;
});

/** Each day of March has its day of the month in adds, and ten times that in USD. */
async function renderMarchAccount(time) {
  const phone = await createConnectedPhone({ isPro: true, time });
  for (const date of listDates({
    startDate: '2027-03-01',
    endDate: '2027-03-31',
  })) {
    const dayOfMonth = Number(date.slice(-2));
    phone.account.setWishlist(date, [{ adds: dayOfMonth }]);
    phone.account.setSales(date, [{ grossUsd: 10 * dayOfMonth }]);
  }
  await phone.runCheck();
  await renderApp(phone);
}

describe.each([
  { timeZone: 'Pacific/Auckland', expectedOffset: -780 },
  { timeZone: 'America/Los_Angeles', expectedOffset: 480 },
])('with the phone in $timeZone', ({ timeZone, expectedOffset }) => {
  beforeAll(() => {
    nodeEnvironment.TZ = timeZone;
    expect(new Date('2027-03-01').getTimezoneOffset()).toBe(expectedOffset);
  });

  // Pacific daylight saving time starts on 14 March, so that day ends at 07:00 GMT.
  it.each([
    ['before GMT midnight', '2027-03-13T23:58:00Z', '70', '$700'],
    ['after GMT midnight', '2027-03-14T00:01:00Z', '77', '$700'],
    ['before Pacific midnight', '2027-03-14T07:58:00Z', '77', '$700'],
    ['after Pacific midnight', '2027-03-14T08:01:00Z', '77', '$770'],
    ['after the 23-hour Pacific day', '2027-03-15T07:01:00Z', '84', '$840'],
  ])(
    'shows the same 7-day totals on four screens %s',
    async (_name, time, expectedAdds, expectedNet) => {
      await renderMarchAccount(time);

      expect(screen.getByText(`${expectedAdds} in 7 days`)).toBeVisible();
      expect(screen.getByText(`${expectedNet} in 7 days`)).toBeVisible();

      await openTab('Compare');
      expect(
        within(screen.getByTestId('comparison-Adds')).getByText(expectedAdds),
      ).toBeVisible();
      expect(
        within(screen.getByTestId('comparison-Net sales')).getByText(
          `${expectedNet}.00`,
        ),
      ).toBeVisible();

      await openTab('Dashboard');
      await pressButton('First Game');
      expect(screen.getByTestId('range-total')).toHaveTextContent(expectedAdds);
      await pressControl('tab', 'Sales');
      expect(screen.getByTestId('range-total')).toHaveTextContent(expectedNet);

      await pressButton('Breakdown');
      expect(screen.getByTestId('breakdown-total')).toHaveTextContent(
        expectedNet,
      );
      await pressControl('tab', 'Wishlist');
      expect(screen.getByTestId('breakdown-total')).toHaveTextContent(
        expectedAdds,
      );
    },
  );
});
