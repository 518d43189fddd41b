import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../AppText/AppText';
import { ErrorText } from '../ErrorText/ErrorText';
import { Row } from '../Layout/Layout';
import { useStyles } from './styles';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  /** Shown opposite the label, such as a character count. */
  note?: string;
  hint?: string;
  error?: string | null;
}

/** The label, frame, hint and error around an input. */
export function Field({
  label,
  isOptional,
  note,
  hint,
  error,
  isFocused,
  children,
}: PropsWithChildren<FieldProps & { isFocused?: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Row justify="space-between">
        <AppText variant="bodyStrong">
          {label}
          {isOptional && <AppText color="textSecondary"> optional</AppText>}
        </AppText>
        {note !== undefined && <Caption>{note}</Caption>}
      </Row>
      <View style={styles.frame}>
        <View
          style={[
            styles.border,
            isFocused && styles.focusedBorder,
            Boolean(error) && styles.invalidBorder,
          ]}
        />
        {children}
      </View>
      <ErrorText message={error} />
      {hint !== undefined && !error && <Caption>{hint}</Caption>}
    </View>
  );
}
