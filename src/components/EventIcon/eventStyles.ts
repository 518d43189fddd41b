import type { EventType } from '../../domain/types';
import type { Tone } from '../../styles/colors';
import type { IconName } from '../Icon/Icon';

export const EVENT_STYLES: Record<
  EventType,
  { label: string; icon: IconName; tone: Tone }
> = {
  announcement: { label: 'Announcement', icon: 'bullhorn', tone: 'negative' },
  press: { label: 'Press', icon: 'newspaper', tone: 'plain' },
  demo: { label: 'Demo', icon: 'gamepad', tone: 'accent' },
  festival: { label: 'Festival', icon: 'star', tone: 'warning' },
  discount: { label: 'Discount', icon: 'tag', tone: 'positive' },
  release: { label: 'Release', icon: 'rocket', tone: 'positive' },
  update: { label: 'Update', icon: 'wrench', tone: 'accent' },
};
