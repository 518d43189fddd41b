import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { ARTWORK_COLORS } from '../../styles/colors';
import { AppText } from '../AppText/AppText';
import { Row } from '../Layout/Layout';

const { ink, lavender, sky, mint, lime } = ARTWORK_COLORS;

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={ink} />
        <G strokeWidth={4} strokeLinecap="round">
          <Path d="M13.5 13v22" stroke={lavender} />
          <Path d="M20.5 13v22" stroke={sky} />
          <Path d="M27.5 13v22M34.5 13v22" stroke={mint} />
          <Path d="M8 31l32-14" stroke={ink} strokeWidth={7} />
          <Path d="M8 31l32-14" stroke={lime} />
        </G>
      </Svg>
    </View>
  );
}

export function Wordmark(): ReactElement {
  return (
    <Row gap="md">
      <Logo size={36} />
      <AppText variant="section">Launchtally</AppText>
    </Row>
  );
}
