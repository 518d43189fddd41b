import { screen } from '@testing-library/react-native';
import {
  getControl,
  openSetting,
  pressButton,
  pressControl,
  renderCheckedApp,
} from '../../../test/appDriver';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';

async function openExport() {
  const phone = await renderCheckedApp(
    ({ account }) => {
      account.setWishlist('2027-01-08', [
        { adds: 1 },
        { adds: 2, countryCode: 'DE' },
      ]);
      account.setWishlist('2027-01-08', [{ adds: 3 }], OTHER_APP_ID);
    },
    { appIds: [APP_ID, OTHER_APP_ID] },
  );
  await openSetting('Export CSV');
  await pressControl('radio', 'Wishlist by country');
  return phone;
}

async function toggleGame(name) {
  await pressButton(/^Games:/);
  await pressControl('checkbox', name);
  await pressButton('Done');
}

describe('Export', () => {
  it('shows the row count before exporting', async () => {
    await openExport();

    expect(screen.getByText('3 rows · Jan 3 – 9 · GMT')).toBeVisible();
  });

  it('names the file after the chosen game, report and range', async () => {
    const phone = await openExport();
    await toggleGame('First Game');

    await pressButton('Share CSV');

    expect(phone.services.fileSharing.files).toMatchObject([
      { fileName: 'second-game_wishlist-by-country_2027-01-03_2027-01-09.csv' },
    ]);
  });

  it('cannot share without a game', async () => {
    await openExport();

    await toggleGame('All games');

    expect(screen.getByText('Choose at least one game.')).toBeVisible();
    expect(getControl('button', 'Share CSV')).toBeDisabled();
  });
});
