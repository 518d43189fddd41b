import type { ReactElement } from 'react';
import { Row } from '../Layout/Layout';
import { PillButton } from '../PillButton/PillButton';
import type { SelectionProps } from '../SegmentedControl/SegmentedControl';
import { styles } from './styles';

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <PillButton
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          tone={option.value === value ? 'primary' : 'plain'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
