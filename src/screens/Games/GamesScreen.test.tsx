import { screen } from '@testing-library/react-native';
import {
  getControl,
  openSetting,
  pressButton,
  renderApp,
  settleApp,
  typeText,
} from '../../../test/appDriver';
import { createConnectedPhone } from '../../../test/TestPhone';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';
import { listActiveAppIds } from '../../domain/storedData';

async function openGames() {
  const phone = await renderApp(
    await createConnectedPhone({ appIds: [APP_ID, OTHER_APP_ID] }),
  );
  await openSetting('Games');
  return phone;
}

describe('Games', () => {
  it('renames a game', async () => {
    await openGames();
    await pressButton('More for First Game');
    await pressButton('Rename');

    await typeText('Display name', ' Sequel ');
    await pressButton('Save');

    expect(getControl('button', 'More for Sequel')).toBeVisible();
  });

  it('makes the top game the active one on the free plan', async () => {
    const phone = await openGames();
    await settleApp(() => phone.services.billing.expireSubscription());

    await pressButton('Move Second Game up');

    expect(listActiveAppIds(phone.data)).toEqual([570]);
  });

  it('removes a game after confirmation', async () => {
    await openGames();
    await pressButton('More for First Game');

    await pressButton('Remove game');
    await pressButton('Remove');

    expect(screen.getByText('1 game')).toBeVisible();
  });
});
