import type { ReactElement } from 'react';
import type { Explanation } from '../../utils/explanations';
import { AppText, Caption } from '../AppText/AppText';
import { Explainable, InfoIcon } from '../Explainable/Explainable';
import { LabeledValue } from '../LabeledValue/LabeledValue';
import { Row } from '../Layout/Layout';
import { styles } from './styles';

interface FigureRowProps {
  label: string;
  note?: string | null;
  value: string;
  isEmphasized?: boolean;
  explanation?: Explanation;
}

export function FigureRow({
  label,
  note,
  value,
  isEmphasized,
  explanation,
}: FigureRowProps): ReactElement {
  const variant = isEmphasized ? 'bodyStrong' : 'body';
  return (
    <Explainable explanation={explanation}>
      <LabeledValue
        style={styles.row}
        value={<AppText variant={variant}>{value}</AppText>}>
        <Row wrap align="baseline" style={styles.labels}>
          <AppText variant={variant}>
            {label}
            {explanation && (
              <>
                {'\u00A0'}
                <InfoIcon />
              </>
            )}
          </AppText>
          {note ? <Caption>{note}</Caption> : null}
        </Row>
      </LabeledValue>
    </Explainable>
  );
}
