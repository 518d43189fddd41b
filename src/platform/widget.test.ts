import { setImmediate as flushPromises } from 'node:timers/promises';
import NativeWidget from '../../modules/launchtally-native/src/NativeWidget';
import { createWidget } from './widget';

jest.mock('../../modules/launchtally-native/src/NativeWidget', () => ({
  writeSnapshot: jest.fn(),
  consumePressedAppId: jest.fn(),
  onPress: jest.fn(),
}));

const nativeWidget = jest.mocked(NativeWidget);
const SNAPSHOT = { isPro: false, games: [] };

async function pressWidget(appId: number): Promise<void> {
  nativeWidget.consumePressedAppId.mockResolvedValueOnce(appId);
  await nativeWidget.onPress.mock.lastCall?.[0]();
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeWidget.consumePressedAppId.mockResolvedValue(null);
});

it('writes the snapshot as JSON', async () => {
  await createWidget().publishSnapshot(SNAPSHOT);

  expect(nativeWidget.writeSnapshot).toHaveBeenCalledWith(
    '{"isPro":false,"games":[]}',
  );
});

it('converts a write failure to storageWriteFailed', async () => {
  nativeWidget.writeSnapshot.mockRejectedValue({ code: 'snapshotWriteFailed' });

  await expect(createWidget().publishSnapshot(SNAPSHOT)).rejects.toMatchObject({
    code: 'storageWriteFailed',
  });
});

it('reports the press that launched the app', async () => {
  const listener = jest.fn();
  nativeWidget.consumePressedAppId.mockResolvedValueOnce(440);

  createWidget().onWidgetPress(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[440]]);
});

it('reports a press while the app is running', async () => {
  const listener = jest.fn();
  createWidget().onWidgetPress(listener);

  await pressWidget(570);

  expect(listener.mock.calls).toEqual([[570]]);
});

it('reports a buffered press once across subscriptions', async () => {
  const listener = jest.fn();
  const widget = createWidget();
  await pressWidget(570);

  widget.onWidgetPress(listener)();
  widget.onWidgetPress(listener);

  expect(listener.mock.calls).toEqual([[570]]);
});

it('does not call a listener that has unsubscribed', async () => {
  const listener = jest.fn();
  const unsubscribe = createWidget().onWidgetPress(listener);
  unsubscribe();

  await pressWidget(570);

  expect(listener).not.toHaveBeenCalled();
});
