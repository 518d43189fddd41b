import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Tone } from '../../styles/colors';
import { ChangeBadge } from '../ChangeBadge/ChangeBadge';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

interface TrendButtonProps {
  percent: number | null;
  /** Null for all games. */
  appId: number | null;
  tone?: Tone;
}

/** The weekly trend. It opens Compare on the same complete days. */
export function TrendButton({
  percent,
  appId,
  tone,
}: TrendButtonProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (percent === null) {
    return null;
  }
  return (
    <Touchable
      accessibilityHint="Opens Compare"
      style={styles.touchArea}
      onPress={() =>
        navigation.popTo('Tabs', {
          screen: 'Compare',
          params: { appId, mode: 'completeDays' },
        })
      }>
      <ChangeBadge percent={percent} suffix=" weekly trend" tone={tone} />
    </Touchable>
  );
}
