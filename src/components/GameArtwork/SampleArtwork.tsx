import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { ARTWORK_COLORS } from '../../styles/colors';

const {
  ink,
  indigo,
  violet,
  amber,
  paleBlue,
  blue,
  coral,
  white,
  darkGreen,
  green,
} = ARTWORK_COLORS;

/** Keyed by the App IDs in the preview's sample. */
const DRAWINGS: Record<number, ReactElement> = {
  2000010: (
    <G>
      <Rect width={92} height={43} fill={indigo} />
      <Circle cx={63} cy={15} r={8} fill={amber} />
      <Path d="M0 33 22 15l21 17 13-7 36 14v4H0z" fill={violet} />
      <Path d="m0 43 30-12 27 9 35-3v6z" fill={ink} />
    </G>
  ),
  2000020: (
    <G>
      <Rect width={92} height={43} fill={paleBlue} />
      <Path d="M45 5v21H31zM48 9l11 17H48z" fill={white} />
      <Path d="M30 28h31l-6 8H36z" fill={coral} />
      <Path d="M0 35q8-5 15 0t16 0 15 0 16 0 15 0 15 0v8H0z" fill={blue} />
    </G>
  ),
  2000030: (
    <G>
      <Rect width={92} height={43} fill={darkGreen} />
      <G fill="none" stroke={amber}>
        <Circle cx={38} cy={22} r={8} strokeWidth={6} />
        <Circle cx={38} cy={22} r={12} strokeWidth={5} strokeDasharray="4.71" />
        <Circle cx={60} cy={15} r={4.5} strokeWidth={4} />
        <Circle
          cx={60}
          cy={15}
          r={7.5}
          strokeWidth={3}
          strokeDasharray="3.93"
        />
      </G>
      <Path
        d="M0 34q10-9 20-1 9-4 16 2 12-6 22-1 16-12 34-1v10H0z"
        fill={green}
      />
    </G>
  ),
};

export function SampleArtwork({ appId }: { appId: number }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 92 43"
      preserveAspectRatio="xMidYMid slice">
      {DRAWINGS[appId]}
    </Svg>
  );
}
