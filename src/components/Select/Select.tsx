import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../ChoiceRow/ChoiceRow';
import { PickerField } from '../PickerField/PickerField';
import { PillButton } from '../PillButton/PillButton';
import type { SelectionProps } from '../SegmentedControl/SegmentedControl';
import { Sheet } from '../Sheet/Sheet';

interface SelectProps<Value> extends SelectionProps<Value> {
  variant: 'field' | 'pill' | 'headerPill';
}

/** Shows the selected option, and opens a sheet with all of them. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  variant,
}: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find(option => option.value === value)?.label ?? '';
  const openSheet = (): void => setIsOpen(true);

  function selectValue(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      {variant === 'field' ? (
        <PickerField
          label={label}
          text={text}
          icon="chevron-down"
          onPress={openSheet}
        />
      ) : (
        <PillButton
          aria-label={`${label}: ${text}`}
          label={text}
          trailingIcon="chevron-down"
          tone={variant === 'pill' ? 'plain' : 'header'}
          onPress={openSheet}
        />
      )}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map(option => (
              <ChoiceRow
                key={String(option.value)}
                label={option.label}
                isSelected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
