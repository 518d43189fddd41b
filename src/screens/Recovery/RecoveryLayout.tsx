import type { PropsWithChildren, ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import type { IconName } from '../../components/Icon/Icon';
import { Wordmark } from '../../components/Logo/Logo';
import {
  Screen,
  ScreenFooter,
  ScreenScroll,
} from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

interface RecoveryLayoutProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A screen that needs no store or navigator. `children` are its buttons. */
export function RecoveryLayout({
  children,
  ...texts
}: PropsWithChildren<RecoveryLayoutProps>): ReactElement {
  return (
    <Screen>
      <ScreenHeader>
        <Wordmark />
      </ScreenHeader>
      <ScreenScroll>
        <EmptyState tone="warning" {...texts} />
      </ScreenScroll>
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}
