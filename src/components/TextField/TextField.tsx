import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '../../styles/theme';
import { MAX_FONT_SCALE } from '../../styles/typography';
import { Field, type FieldProps } from '../Field/Field';
import { useStyles } from './styles';

export interface TextFieldProps
  extends FieldProps,
    Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  /** A sheet moves above the keyboard only for its own input component. */
  isInSheet?: boolean;
  accessory?: ReactNode;
}

export function TextField({
  label,
  isOptional,
  note,
  hint,
  error,
  isInSheet,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <Field
      label={label}
      isOptional={isOptional}
      note={note}
      hint={hint}
      error={error}
      isFocused={isFocused}>
      <Input
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </Field>
  );
}
