import NativeWidget from '../../modules/launchtally-native/src/NativeWidget';
import type { Widget } from '../services/types';
import { convertErrors } from './convertErrors';
import { PressEmitter } from './PressEmitter';

export function createWidget(): Widget {
  const presses = new PressEmitter();

  async function consumePress(): Promise<void> {
    const appId = await NativeWidget.consumePressedAppId();
    if (typeof appId === 'number') {
      presses.emit(appId);
    }
  }

  NativeWidget.onPress(consumePress);

  return {
    publishSnapshot: snapshot =>
      convertErrors('storageWriteFailed', 'publishSnapshot', () =>
        NativeWidget.writeSnapshot(JSON.stringify(snapshot)),
      ),
    onWidgetPress(listener) {
      consumePress();
      return presses.subscribe(listener);
    },
  };
}
