import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { RowGroup } from '../Card/Card';
import { Row } from '../Layout/Layout';
import { useStyles } from './styles';

/** Numbered instructions. Each child is the text of one step. */
export function StepList({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <RowGroup>
      {Children.map(children, (child, index) => (
        <Row gap="md" style={styles.step}>
          <View style={styles.number}>
            <AppText variant="captionStrong" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          {child}
        </Row>
      ))}
    </RowGroup>
  );
}
