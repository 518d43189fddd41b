import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../../styles/theme';
import { AppText, Caption } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { LabeledValue } from '../LabeledValue/LabeledValue';
import { Column, Row } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

interface RowContentProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
}

function RowContent({
  icon,
  label,
  description,
  isDestructive,
  value,
  children,
}: PropsWithChildren<RowContentProps & { value?: ReactNode }>): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <IconBadge icon={icon} tone={isDestructive ? 'negative' : 'plain'} />
      <Column grow>
        <LabeledValue
          value={
            typeof value === 'string' ? (
              <AppText color="textSecondary">{value}</AppText>
            ) : (
              value
            )
          }>
          <AppText
            variant="bodyLarge"
            color={isDestructive ? 'negative' : 'text'}>
            {label}
          </AppText>
          {description !== undefined && <Caption>{description}</Caption>}
        </LabeledValue>
      </Column>
      {children}
    </Row>
  );
}

interface SettingsRowProps extends RowContentProps {
  value?: ReactNode;
  onPress(): void;
}

export function SettingsRow({
  onPress,
  ...props
}: SettingsRowProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <RowContent {...props}>
        <Icon name="chevron-right" size={12} color="textSecondary" />
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  disabled,
  onChange,
  ...props
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <RowContent {...props}>
      <Switch
        aria-label={props.label}
        value={isOn}
        disabled={disabled}
        onValueChange={onChange}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.outline, true: colors.netSeries }}
      />
    </RowContent>
  );
}
