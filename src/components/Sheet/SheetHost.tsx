import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { Column } from '../Layout/Layout';

/** A sheet calls this with 1 when it opens and with −1 when it closes. */
export const SheetCountContext = createContext<
  ((change: number) => void) | null
>(null);

/** Renders sheets above `children`, which TalkBack skips while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const changeSheetCount = useCallback(
    (change: number) => setSheetCount(count => count + change),
    [],
  );
  return (
    <SheetCountContext value={changeSheetCount}>
      <BottomSheetModalProvider>
        <Column
          grow
          collapsable={false}
          importantForAccessibility={
            sheetCount > 0 ? 'no-hide-descendants' : 'auto'
          }>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}
