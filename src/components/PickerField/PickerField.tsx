import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Field, type FieldProps } from '../Field/Field';
import { Icon, type IconName } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

interface PickerFieldProps extends FieldProps {
  text: string;
  isPlaceholder?: boolean;
  icon: IconName;
  onPress(): void;
  /** Replaces the icon with a button that clears the value. */
  onClear?(): void;
}

/** A field whose value is chosen in a picker. */
export function PickerField({
  text,
  isPlaceholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={openPicker}
        style={styles.button}>
        <AppText
          variant="bodyLarge"
          color={isPlaceholder ? 'textSecondary' : 'text'}
          numberOfLines={2}>
          {text}
        </AppText>
        {!onClear && (
          <View style={styles.icon}>
            <Icon name={icon} size={15} color="textSecondary" />
          </View>
        )}
      </Touchable>
      {onClear && (
        <IconButton
          icon="circle-xmark"
          label={`Clear ${fieldProps.label.toLowerCase()}`}
          onPress={onClear}
        />
      )}
    </Field>
  );
}
