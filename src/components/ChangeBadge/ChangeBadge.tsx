import type { ReactElement } from 'react';
import type { Tone } from '../../styles/colors';
import {
  addPlusSign,
  formatPercent,
  NO_VALUE,
} from '../../utils/formatNumbers';
import { Badge } from '../Badge/Badge';

export type Polarity = 'higherIsBetter' | 'lowerIsBetter' | 'neutral';

interface ChangeBadgeProps {
  percent: number | null;
  polarity?: Polarity;
  suffix?: string;
  /** Replaces the tone that shows whether the change is good. */
  tone?: Tone;
}

function getChangeTone(percent: number, polarity: Polarity): Tone {
  if (percent === 0 || polarity === 'neutral') {
    return 'neutral';
  }
  const isImprovement =
    polarity === 'higherIsBetter' ? percent > 0 : percent < 0;
  return isImprovement ? 'positive' : 'negative';
}

export function ChangeBadge({
  percent,
  polarity = 'higherIsBetter',
  suffix = '',
  tone,
}: ChangeBadgeProps): ReactElement {
  if (percent === null) {
    return <Badge label={NO_VALUE} />;
  }
  const arrow = percent > 0 ? 'arrow-trend-up' : 'arrow-trend-down';
  return (
    <Badge
      label={addPlusSign(formatPercent(percent)) + suffix}
      icon={percent === 0 ? undefined : arrow}
      tone={tone ?? getChangeTone(percent, polarity)}
    />
  );
}
