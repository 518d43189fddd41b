import type { ReactElement } from 'react';
import type { ColorName } from '../../styles/colors';
import { AppText } from '../AppText/AppText';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { styles } from './styles';

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
}

export function TextButton({
  label,
  color,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={styles.touchArea} {...props}>
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
