import type { ComponentProps, ReactElement } from 'react';
import type { NoSalesReason } from '../../domain/noSalesReason';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { EmptyState } from '../EmptyState/EmptyState';

const TEXTS: Record<NoSalesReason, ComponentProps<typeof EmptyState>> = {
  unreleased: {
    icon: 'rocket',
    title: 'Not on sale yet.',
    message: 'Sales appear here after the release.',
  },
  dlc: {
    icon: 'puzzle-piece',
    title: 'This is a DLC.',
    message:
      'Steam reports its sales under the base game. Track that game and break its sales down by package.',
  },
  noSalesAccess: {
    icon: 'key',
    title: 'No sales to show.',
    message: ERROR_MESSAGES.noSalesAccess,
  },
};

export function NoSalesState({
  reason,
}: {
  reason: NoSalesReason;
}): ReactElement {
  return <EmptyState {...TEXTS[reason]} />;
}
