import type { ReactElement } from 'react';

interface PanelSelectProps<Value extends string> {
  label: string;
  /** The first is selected at the start. */
  values: readonly Value[];
  formatValue?(value: Value): string;
  onChange(value: Value): void;
}

export function PanelSelect<Value extends string>({
  label,
  values,
  formatValue = String,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select onChange={event => onChange(event.target.value as Value)}>
        {values.map(value => (
          <option key={value} value={value}>
            {formatValue(value)}
          </option>
        ))}
      </select>
    </label>
  );
}
