import type { ReactElement } from 'react';
import { AppText } from '../AppText/AppText';

export function ErrorText({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  return message ? (
    <AppText role="alert" aria-live="polite" color="negative">
      {message}
    </AppText>
  ) : null;
}
