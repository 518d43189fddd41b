import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCardTextWidth } from '../../hooks/useCardTextWidth';
import { type Tone, TONES } from '../../styles/colors';
import { SPACING } from '../../styles/measures';
import { useColors } from '../../styles/theme';
import { estimateTextWidth } from '../../styles/typography';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { TextButton } from '../TextButton/TextButton';
import { styles } from './styles';

/** A message that would need more lines beside its action gets the full width. */
const MAX_INLINE_LINE_COUNT = 3;

export interface Action {
  label: string;
  onPress(): void;
}

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title?: string;
  message: string;
  action?: Action;
}

export function Banner({
  icon,
  tone,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const textColor = tone === 'accent' ? 'text' : foreground;
  const inlineWidth =
    useCardTextWidth() -
    SPACING.lg -
    estimateTextWidth(action?.label ?? '', 'body');
  const isActionBelow =
    estimateTextWidth((title ?? '') + message, 'body') >
    MAX_INLINE_LINE_COUNT * inlineWidth;
  return (
    <View
      style={[
        styles.banner,
        !isActionBelow && styles.inline,
        { backgroundColor: colors[background] },
      ]}>
      <Row grow={!isActionBelow} align="flex-start" style={styles.message}>
        <View style={styles.icon}>
          <Icon name={icon} color={foreground} />
        </View>
        <AppText color={textColor}>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={textColor}>
              {title}{' '}
            </AppText>
          )}
          {message}
        </AppText>
      </Row>
      {action && <TextButton {...action} color={textColor} />}
    </View>
  );
}
