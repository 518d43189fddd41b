import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { TextInput } from 'react-native';

/** A browser scrolls even a clipped view to a focused control; a phone does not. */
function resetClippedScroll({ target }: Event): void {
  if (
    target instanceof Element &&
    window.getComputedStyle(target).overflowY === 'hidden'
  ) {
    target.scrollTop = 0;
  }
}

export async function prepareBrowser(): Promise<void> {
  // BottomSheetTextInput calls this on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
  document.addEventListener('scroll', resetClippedScroll, { capture: true });
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
