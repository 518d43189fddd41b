import type { ReactElement } from 'react';
import type { Tone } from '../../styles/colors';
import { AppText } from '../AppText/AppText';
import type { IconName } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { Column, Row } from '../Layout/Layout';
import { styles } from './styles';

export interface InfoRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

export function InfoRow({
  icon,
  tone = 'accent',
  title,
  text,
}: InfoRowProps): ReactElement {
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconBadge icon={icon} tone={tone} size={36} />
      <Column grow gap="xs">
        <AppText variant="item">{title}</AppText>
        <AppText color="textSecondary">{text}</AppText>
      </Column>
    </Row>
  );
}
