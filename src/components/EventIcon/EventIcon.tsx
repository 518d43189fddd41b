import type { ReactElement } from 'react';
import type { EventType } from '../../domain/types';
import { IconBadge } from '../IconBadge/IconBadge';
import { EVENT_STYLES } from './eventStyles';

export function EventIcon({ type }: { type: EventType }): ReactElement {
  const { icon, tone } = EVENT_STYLES[type];
  return <IconBadge icon={icon} tone={tone} size={40} />;
}
