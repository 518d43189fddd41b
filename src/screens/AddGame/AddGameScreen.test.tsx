import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { pressButton, renderApp, typeText } from '../../../test/appDriver';
import { createConnectedPhone } from '../../../test/TestPhone';

async function openAddGame(options = { appIds: [] }) {
  const phone = await renderApp(await createConnectedPhone(options));
  await pressButton('Add game');
  return phone;
}

describe('Add game', () => {
  it('confirms a pasted store link with the store name', async () => {
    await openAddGame();

    await typeText(
      'App ID',
      'https://store.steampowered.com/app/440/First_Game/',
    );

    expect(screen.getByText('First Game')).toBeVisible();
    expect(screen.getByText('In your partner account')).toBeVisible();
  });

  it('fills the Dashboard after the game is added', async () => {
    const phone = await openAddGame();
    phone.account.setSales('2027-01-08', [{ grossUsd: 25 }]);
    await typeText('App ID', '440');

    await pressButton('Add game');

    expect(screen.getByTestId('lead-figure')).toHaveTextContent('$25');
  });

  it('uses the display name in place of the store name', async () => {
    await openAddGame();
    await typeText('App ID', '440');
    await typeText('Display name', '  Project Owl ');

    await pressButton('Add game');

    expect(screen.getByText('Project Owl')).toBeVisible();
  });

  it.each([
    ['999', 'Not in this partner account'],
    ['440', 'You already track this game.'],
    ['half-life', /^Enter a numeric App ID/],
  ])('refuses %s with "%s"', async (text, expectedMessage) => {
    const phone = await openAddGame({ isPro: true });
    await typeText('App ID', text);

    await pressButton('Add game');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(phone.data.games).toHaveLength(1);
  });

  it('shows a message instead of the Paywall for the 51st game on Pro', async () => {
    const phone = await createConnectedPhone({ appIds: [], isPro: true });
    const appIds = times(50, index => 1000 + index);
    appIds.forEach(appId => phone.account.setApp(appId));
    await phone.addGames(appIds);
    await renderApp(phone);

    await pressButton('Add game');

    expect(
      screen.getByText(/^Launchtally tracks up to 50 games/),
    ).toBeVisible();
  });
});
