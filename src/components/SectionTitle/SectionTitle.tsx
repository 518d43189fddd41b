import type { ReactElement, ReactNode } from 'react';
import { AppText, Caption } from '../AppText/AppText';
import { Row } from '../Layout/Layout';
import { styles } from './styles';

interface SectionTitleProps {
  title: string;
  note?: string;
  accessory?: ReactNode;
}

export function SectionTitle({
  title,
  note,
  accessory,
}: SectionTitleProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Row wrap align="baseline" style={styles.titles}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {note !== undefined && <Caption>{note}</Caption>}
      </Row>
      {accessory}
    </Row>
  );
}
