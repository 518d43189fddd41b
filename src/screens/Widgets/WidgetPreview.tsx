import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { type AppTextProps, Caption } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Column, Row } from '../../components/Layout/Layout';
import { Logo } from '../../components/Logo/Logo';
import { Sparkline } from '../../components/Sparkline/Sparkline';
import type { Timestamp } from '../../domain/types';
import type {
  ExpiringText,
  WidgetFigures,
  WidgetGame,
} from '../../services/types';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentTime } from '../../store/selectors';
import { styles } from './styles';

const MAX_CHART_WIDTH = 160;
/** The part of the window's width for margins, padding and the figures. */
const RESERVED_WIDTH = 230;

function Figures({
  figures,
  currentTime,
}: {
  figures: WidgetFigures;
  currentTime: Timestamp;
}): ReactElement {
  const { wishlistAdds, netSales } = figures;
  return (
    <View>
      <WidgetText variant="section" color="wishlistText">
        {wishlistAdds.value}
      </WidgetText>
      <WidgetText>{resolveText(wishlistAdds.caption, currentTime)}</WidgetText>
      <WidgetText variant="section" color="positive">
        {netSales.value}
      </WidgetText>
      <WidgetText>{resolveText(netSales.caption, currentTime)}</WidgetText>
    </View>
  );
}

function resolveText(
  { text, expiredText, expiresAt }: ExpiringText,
  currentTime: Timestamp,
): string {
  return currentTime < expiresAt ? text : expiredText;
}

/** A widget has a fixed size, so its text does not scale. */
function WidgetText(props: AppTextProps): ReactElement {
  return <Caption allowFontScaling={false} numberOfLines={1} {...props} />;
}

interface WidgetPreviewProps {
  game: WidgetGame | undefined;
  size: 'small' | 'medium';
}

/** Draws one game of the snapshot as the native widgets do. */
export function WidgetPreview({
  game,
  size,
}: WidgetPreviewProps): ReactElement {
  const currentTime = useAppSelector(selectCurrentTime);
  const chartWidth = Math.min(
    MAX_CHART_WIDTH,
    useWindowDimensions().width - RESERVED_WIDTH,
  );
  const figures = game?.figures;
  const checkTime = figures && (
    <WidgetText>{resolveText(figures.checkTime, currentTime)}</WidgetText>
  );
  return (
    <Card
      accessible
      style={[styles.widget, size === 'small' && styles.smallWidget]}>
      <Row>
        {!figures && <Logo size={20} />}
        <Column grow>
          <WidgetText variant="bodyStrong" color="text">
            {game?.name ?? 'Launchtally'}
          </WidgetText>
        </Column>
        {size === 'medium' && checkTime}
      </Row>
      {figures ? (
        <Row align="flex-end" justify="space-between">
          <Figures figures={figures} currentTime={currentTime} />
          {size === 'medium' && (
            <Sparkline
              barHeights={figures.barHeights}
              width={chartWidth}
              height={84}
            />
          )}
        </Row>
      ) : (
        <WidgetText numberOfLines={3}>
          {game
            ? 'Open Launchtally to run a check'
            : 'Add a game in Launchtally'}
        </WidgetText>
      )}
      {size === 'small' && checkTime}
    </Card>
  );
}
