import { screen } from '@testing-library/react-native';
import { setBackgroundEnabled } from '../../src/store/thunks/alerts';
import {
  openSetting,
  openTab,
  pressButton,
  renderApp,
  setSwitch,
} from '../appDriver';
import { createConnectedPhone } from '../TestPhone';

async function renderProUser() {
  const phone = await createConnectedPhone({ isPro: true });
  phone.account.setSales('2027-01-08', [{ grossUsd: 25 }]);
  await phone.dispatch(setBackgroundEnabled(true));
  await phone.runCheck();
  return renderApp(phone);
}

async function setPreviewSwitch(isOn) {
  await openTab('Settings');
  await setSwitch('Preview mode', isOn);
}

/** Opens every screen, and changes whatever the preview lets a user change. */
async function exercisePreview() {
  await pressButton('Check now');
  await pressButton('Lantern Vale');
  await pressButton('Breakdown');
  await pressButton('Back');
  await pressButton('More');
  await pressButton('Remove game');
  await pressButton('Remove');
  for (const tab of ['Compare', 'Events', 'Goals']) {
    await openTab(tab);
  }
  for (const label of [
    'Plan',
    'Games',
    'Widgets',
    'Export CSV',
    'Check history',
  ]) {
    await openSetting(label);
    await pressButton(/^(Back|Close)$/);
  }
  await openSetting('Alerts');
  await setSwitch('Background checks', true);
  await setSwitch('Background checks', false);
  await pressButton('Back');
}

describe('preview mode', () => {
  it('changes only the previewMode setting in storage while it is on', async () => {
    const phone = await renderProUser();
    const entries = phone.storage.getEntries();

    await setPreviewSwitch(true);
    await exercisePreview();

    expect(phone.storage.getEntries()).toEqual({
      ...entries,
      settings: entries.settings.replace(
        '"previewMode":false',
        '"previewMode":true',
      ),
    });
  });

  it('leaves storage as it was after it is turned off', async () => {
    const phone = await renderProUser();
    const entries = phone.storage.getEntries();
    await setPreviewSwitch(true);

    await setPreviewSwitch(false);

    expect(phone.storage.getEntries()).toEqual(entries);
    expect(screen.getByText('First Game')).toBeVisible();
  });

  it('calls no keychain, scheduler, widget, notification, store or host', async () => {
    const phone = await renderProUser();
    const { keychain, scheduler, widget, notifications, billing } =
      phone.services;
    const spies = [
      ...['readApiKey', 'writeApiKey', 'deleteApiKey'].map(method =>
        jest.spyOn(keychain, method),
      ),
      ...['start', 'stop'].map(method => jest.spyOn(scheduler, method)),
      ...['getPlans', 'getEntitlement'].map(method =>
        jest.spyOn(billing, method),
      ),
      jest.spyOn(widget, 'publishSnapshot'),
      jest.spyOn(notifications, 'postAlert'),
    ];
    phone.valve.requests = [];

    await setPreviewSwitch(true);
    await exercisePreview();

    spies.forEach(spy => expect(spy).not.toHaveBeenCalled());
    expect(phone.valve.requests).toEqual([]);
  });

  it('says that background checks are paused to a user who has them on', async () => {
    await renderProUser();

    await setPreviewSwitch(true);

    expect(screen.getByText(/Your background checks are paused/)).toBeVisible();
  });

  it.each([
    ['Dashboard', 'Add game'],
    ['Events', 'Add event'],
    ['Goals', 'Add goal'],
  ])('ends and opens Key setup from %s › %s', async (tab, buttonName) => {
    const phone = await renderApp();
    await pressButton('Try preview');
    await openTab(tab);

    await pressButton(buttonName);
    await pressButton('Connect key');

    expect(screen.getByText('Connect your key')).toBeVisible();
    expect(phone.data.settings.previewMode).toBe(false);
  });

  it('ends when the user asks to see prices', async () => {
    const phone = await renderApp();
    await pressButton('Try preview');
    await openSetting('Plan');

    await pressButton('See prices');

    expect(screen.getByText('$4.99 / month')).toBeVisible();
    expect(phone.data.settings.previewMode).toBe(false);
  });
});
