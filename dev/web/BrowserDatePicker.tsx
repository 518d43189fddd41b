import { type ReactElement, useRef } from 'react';
import { Dialog } from '../../src/components/Dialog/Dialog';
import type { DatePickerProps } from '../../src/services/types';

const INPUT_STYLE = {
  padding: 14,
  borderRadius: 12,
  border: '1px solid gray',
  font: '16px Commissioner-Regular',
};

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (inputRef.current?.reportValidity()) {
      onSelect(inputRef.current.value);
    }
  }

  return (
    <Dialog
      title="Choose a date"
      confirmLabel="Set date"
      onConfirm={confirmDate}
      onCancel={onDismiss}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Calendar date"
        required
        defaultValue={value}
        min={minimumDate}
        max={maximumDate ?? '9999-12-31'}
        style={INPUT_STYLE}
      />
    </Dialog>
  );
}
