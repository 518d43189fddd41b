import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../styles/typography';
import { Row } from '../Layout/Layout';
import { styles } from './styles';

const MIN_LABEL_WIDTH = 84;

interface LabeledValueProps extends Pick<ViewProps, 'children' | 'style'> {
  value: ReactNode;
}

/** `children` on the left and `value` on the right, or below when it is too wide. */
export function LabeledValue({
  value,
  style,
  children,
}: LabeledValueProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap justify="flex-end" style={[styles.row, style]}>
      <View
        style={[
          styles.label,
          { flexBasis: MIN_LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
        ]}>
        {children}
      </View>
      {value}
    </Row>
  );
}
