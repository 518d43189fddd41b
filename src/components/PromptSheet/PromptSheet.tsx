import type { ReactElement } from 'react';
import { useSheetForm } from '../../hooks/useSheetForm';
import type { FieldResult } from '../../utils/fieldParsers';
import { AppText } from '../AppText/AppText';
import { FormSheet } from '../FormSheet/FormSheet';
import { TextField, type TextFieldProps } from '../TextField/TextField';

interface PromptSheetProps<Value>
  extends Pick<TextFieldProps, 'label' | 'hint' | 'inputMode'> {
  title: string;
  message?: string;
  initialText: string;
  parseText(text: string): FieldResult<Value>;
  saveValue(value: Value): Promise<void>;
  onClose(): void;
}

/** A sheet that edits one value. */
export function PromptSheet<Value>({
  title,
  message,
  initialText,
  parseText,
  saveValue,
  onClose,
  ...fieldProps
}: PromptSheetProps<Value>): ReactElement {
  const { errors, setValue, sheetProps } = useSheetForm<
    { text: string },
    Value
  >({
    initialValues: { text: initialText },
    parseValues: ({ text }) => {
      const result = parseText(text);
      return result.problem === undefined
        ? { record: result.value }
        : { errors: { text: result.problem } };
    },
    saveRecord: saveValue,
    onClose,
  });
  return (
    <FormSheet title={title} submitLabel="Save" {...sheetProps}>
      {message !== undefined && (
        <AppText color="textSecondary">{message}</AppText>
      )}
      <TextField
        {...fieldProps}
        isInSheet
        defaultValue={initialText}
        error={errors.text}
        onChangeText={text => setValue('text', text)}
        onSubmitEditing={sheetProps.onSubmit}
      />
    </FormSheet>
  );
}
