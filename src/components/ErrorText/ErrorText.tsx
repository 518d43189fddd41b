import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText/AppText';

export function ErrorText({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" color="negative">
      {message}
    </AppText>
  ) : null;
}
