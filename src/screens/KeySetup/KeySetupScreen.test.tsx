import { fireEvent, screen } from '@testing-library/react-native';
import {
  getControl,
  openSetting,
  pressButton,
  renderApp,
  settleApp,
  typeText,
} from '../../../test/appDriver';
import { API_KEY, createConnectedPhone } from '../../../test/TestPhone';
import { FAULT_RESPONSES } from '../../../test/valve/faults';

async function verifyKey(text) {
  await pressButton('Connect key');
  await typeText('Financial API key', text);
  await pressButton('Verify');
}

describe('Key setup', () => {
  it('continues to Add game after a pasted key is verified', async () => {
    await renderApp();

    await verifyKey(` “${API_KEY}”\u200B\n`);

    expect(screen.getByText('Add a game')).toBeVisible();
  });

  it('explains the format of a malformed key without a request', async () => {
    const phone = await renderApp();

    await verifyKey('not a key');

    expect(
      screen.getByText(/^A Financial API key has 32 characters/),
    ).toBeVisible();
    expect(phone.valve.requests).toEqual([]);
  });

  it.each([
    [/IP allowlist includes this network/, FAULT_RESPONSES.forbidden],
    [/^Can’t reach Valve/, 'connectionError'],
    [/^Valve is unavailable/, FAULT_RESPONSES.serverError],
  ])('shows %s for its own kind of failure', async (expectedMessage, fault) => {
    const phone = await renderApp();
    phone.valve.setFault(fault);

    await verifyKey(API_KEY);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('stores no key when the user leaves before Valve answers', async () => {
    const phone = await renderApp();
    phone.valve.latencyMs = 5000;
    await pressButton('Connect key');
    await typeText('Financial API key', API_KEY);

    fireEvent.press(getControl('button', 'Verify'));
    fireEvent.press(getControl('button', 'Back'));
    await settleApp();

    expect(phone.services.keychain.apiKey).toBeNull();
  });

  it('accepts a rejected key again through Try again', async () => {
    const phone = await createConnectedPhone();
    phone.valve.setFault(FAULT_RESPONSES.forbidden);
    await phone.runCheck();
    phone.valve.clearFault();
    await renderApp(phone);

    await pressButton('Fix');
    await pressButton('Try again');

    expect(screen.getByText('Connected')).toBeVisible();
  });

  it.each([
    ['Remove', null],
    ['Cancel', API_KEY],
  ])(
    'follows %s in the confirmation of Remove key',
    async (buttonName, expectedKey) => {
      const phone = await renderApp(await createConnectedPhone());
      await openSetting('Financial API key');
      await pressButton('Remove key');

      await pressButton(buttonName);

      expect(phone.services.keychain.apiKey).toBe(expectedKey);
    },
  );
});
