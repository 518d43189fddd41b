import type { ReactElement } from 'react';
import type { Tone } from '../../styles/colors';
import { Icon, type IconName } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { styles } from './styles';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  /** Without a tone, the icon has no circle behind it. */
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  tone,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.touchArea} {...props}>
      {tone ? (
        <IconBadge icon={icon} tone={tone} size={40} />
      ) : (
        <Icon name={icon} size={16} color="textSecondary" />
      )}
    </Touchable>
  );
}
