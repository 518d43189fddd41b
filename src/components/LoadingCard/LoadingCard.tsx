import type { ReactElement } from 'react';
import { RowGroup } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';
import { Shimmer } from '../Shimmer/Shimmer';
import { styles } from './styles';

const LINE_WIDTHS = [150, 110, 130, 90];

export function LoadingCard({
  rowCount = LINE_WIDTHS.length,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <RowGroup>
      {LINE_WIDTHS.slice(0, rowCount).map(width => (
        <Row key={width} justify="space-between" style={styles.row}>
          <Column gap="xs">
            <Shimmer width={width} />
            <Shimmer width={width / 2} variant="caption" />
          </Column>
          <Shimmer width={56} />
        </Row>
      ))}
    </RowGroup>
  );
}
