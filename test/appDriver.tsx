import { setImmediate } from 'node:timers/promises';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Modal, TextInput } from 'react-native';
import { App } from '../App';
import { STORE_DATA_MAX_AGE_MS } from '../src/config/limits';
import type { IsoDate } from '../src/domain/types';
import type { TabParams } from '../src/hooks/useAppNavigation';
import type { DatePickerProps } from '../src/services/types';
import {
  type ConnectOptions,
  createConnectedPhone,
  TestPhone,
} from './TestPhone';

/** Enough frames for a sheet to open and for a list to render. */
const ANIMATION_FRAMES_MS = 400;

type Element = ReturnType<typeof screen.getByText>;

function FakeDatePicker({ onSelect }: DatePickerProps): ReactElement {
  return <TextInput aria-label="Calendar date" onChangeText={onSelect} />;
}

/** The phone of the rendered app, which `settleApp` waits for. */
let renderedPhone: TestPhone;

/** Runs `performAction`, then waits for the renders and the check that it starts. */
export async function settleApp(
  performAction: () => unknown = () => {},
): Promise<void> {
  await act(async () => {
    await performAction();
  });
  await act(async () => {
    do {
      await setImmediate();
    } while (renderedPhone.clock.hasPendingDelays);
  });
  await act(async () => jest.advanceTimersByTime(ANIMATION_FRAMES_MS));
}

/** Starts the app as a new process, on the phone's storage and keychain. */
export async function renderApp(phone = new TestPhone()): Promise<TestPhone> {
  // A real timer could update a component outside act().
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  renderedPhone = phone;
  phone.services = { ...phone.services, DatePicker: FakeDatePicker };
  render(<App services={phone.services} />);
  await settleApp();
  return phone;
}

/** Connects a phone, lets `arrangePhone` script it, runs a check and renders. */
export async function renderCheckedApp(
  arrangePhone: (phone: TestPhone) => unknown,
  options?: ConnectOptions,
): Promise<TestPhone> {
  const phone = await createConnectedPhone(options);
  await arrangePhone(phone);
  // The listing from Add game expires, so that the check reads the scripted one.
  phone.clock.advanceTime(STORE_DATA_MAX_AGE_MS);
  await phone.runCheck();
  return renderApp(phone);
}

/** Searches only the open dialog, if there is one, and prefers the last match. */
export function getControl(role: string, name: string | RegExp): Element {
  const dialog = screen.UNSAFE_queryByType(Modal);
  // An open sheet hides its dialog from Testing Library, though not from a user.
  const controls = dialog
    ? within(dialog).getAllByText(name, { includeHiddenElements: true })
    : screen.getAllByRole(role, { name });
  return controls.at(-1) as Element;
}

export function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  return settleApp(() => fireEvent.press(getControl(role, name)));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: keyof TabParams): Promise<void> {
  return pressButton(name);
}

export async function openSetting(label: string): Promise<void> {
  await openTab('Settings');
  await pressButton(label);
}

export function typeText(label: string, text: string): Promise<void> {
  return settleApp(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export function setSwitch(label: string, isOn: boolean): Promise<void> {
  return settleApp(() =>
    fireEvent(screen.getByLabelText(label), 'valueChange', isOn),
  );
}

export async function pickDate(
  fieldLabel: string,
  date: IsoDate,
): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await typeText('Calendar date', date);
}
