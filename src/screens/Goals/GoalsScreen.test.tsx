import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderCheckedApp,
  settleApp,
  typeText,
} from '../../../test/appDriver';
import { GOAL_DRAFT } from '../../../test/fixtures/drafts';
import { createConnectedPhone } from '../../../test/TestPhone';
import { listDates } from '../../domain/reportDates';
import { addGoal } from '../../store/thunks/goals';

async function submitSalesTarget(text) {
  const phone = await renderApp(await createConnectedPhone({ isPro: true }));
  await openTab('Goals');
  await pressButton('Add goal');
  await pressControl('radio', 'Net sales');
  await typeText('Target', text);
  await pressButton('Save goal');
  return phone;
}

/** A goal created on 2 January, followed by 100 adds on each of seven days. */
async function openGoal(fields) {
  const phone = await renderCheckedApp(
    async ({ account, clock, dispatch }) => {
      await dispatch(addGoal({ ...GOAL_DRAFT, ...fields }));
      for (const date of listDates({
        startDate: '2027-01-02',
        endDate: '2027-01-08',
      })) {
        account.setWishlist(date, [{ adds: 100 }]);
      }
      clock.advanceDays(7);
    },
    { isPro: true, time: '2027-01-02T20:00:00Z' },
  );
  await openTab('Goals');
  return phone;
}

describe('Goals', () => {
  it('shows a typed target with its cents', async () => {
    await submitSalesTarget('2 500,50');

    expect(screen.getByText('of $2,500.50')).toBeVisible();
  });

  it('refuses an ambiguous target', async () => {
    const phone = await submitSalesTarget('1.250');

    expect(
      screen.getByText(/^That could mean thousands or decimals/),
    ).toBeOnTheScreen();
    expect(phone.data.goals).toEqual([]);
  });

  it.each([
    [
      'On track',
      { deadline: '2027-01-19' },
      /^Needs 30 a day. At 100 a day, you reach it around Jan 12/,
    ],
    ['Behind', { deadline: '2027-01-11' }, /^Needs 150 a day/],
    ['Overdue', { deadline: '2027-01-05' }, 'Ended 600 short of the target'],
    ['Reached', { target: 250 }, 'Reached on Jan 4'],
  ])(
    'describes a goal that is %s',
    async (expectedStatus, fields, expectedText) => {
      await openGoal(fields);

      expect(screen.getByText(expectedStatus)).toBeVisible();
      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('is not overdue until a check has seen the whole deadline day', async () => {
    const phone = await openGoal({ deadline: '2027-01-09' });
    phone.account.setWishlist('2027-01-09', [{ adds: 1 }]);
    await settleApp(() => phone.runCheck());

    phone.clock.advanceDays(1);
    await settleApp(() => phone.services.lifecycle.enterForeground());

    expect(screen.queryByText('Overdue')).toBeNull();
    expect(screen.getByText(/^The deadline has passed/)).toBeVisible();
  });

  it('shows no $0 for a sales goal when the key returns no sales', async () => {
    await renderCheckedApp(
      async ({ account, dispatch }) => {
        account.hasSalesAccess = false;
        await dispatch(addGoal({ ...GOAL_DRAFT, metric: 'net_usd' }));
      },
      { isPro: true },
    );

    await openTab('Goals');

    expect(screen.getByText(/^This key returns no sales/)).toBeVisible();
    expect(screen.queryByText(/\$0/)).toBeNull();
  });

  it('caps the percentage at 100', async () => {
    await openGoal({ target: 250 });

    expect(screen.getByText('100%')).toBeVisible();
  });

  it('keeps the progress when the target is edited', async () => {
    await openGoal({});
    await pressButton('Wishlist adds');

    await typeText('Target', '1,400');
    await pressButton('Save goal');

    expect(screen.getByText('700 of 1,400')).toBeVisible();
  });

  it('deletes a goal after confirmation', async () => {
    await openGoal({});
    await pressButton('Wishlist adds');

    await pressButton('Delete');
    await pressButton('Delete goal');

    expect(screen.getByText('No goals yet')).toBeVisible();
  });
});
