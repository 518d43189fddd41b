import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { GradientFill } from '../../components/GradientFill/GradientFill';
import { ScreenScroll } from '../../components/Screen/Screen';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { listGameOptions } from '../../components/Select/gameOptions';
import { Select } from '../../components/Select/Select';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { StepList } from '../../components/StepList/StepList';
import { buildWidgetSnapshot } from '../../services/widget/buildWidgetSnapshot';
import { useAppSelector } from '../../store/hooks';
import { selectGames } from '../../store/selectors';
import { styles } from './styles';
import { WidgetPreview } from './WidgetPreview';

const STEPS =
  Platform.OS === 'android'
    ? [
        'Touch and hold your home screen, then tap Widgets',
        'Find Launchtally and drag a size into place',
        'Choose the game',
      ]
    : [
        'Touch and hold your home screen, then tap Edit › Add Widget',
        'Find Launchtally and choose a size',
        'Touch and hold the widget, then tap Edit Widget to choose the game',
      ];

export function WidgetsScreen(): ReactElement {
  const games = useAppSelector(selectGames);
  const snapshot = buildWidgetSnapshot(useAppSelector(state => state.data));
  const [appId, setAppId] = useState<number>();
  const game =
    snapshot.games.find(candidate => candidate.appId === appId) ??
    snapshot.games[0];
  return (
    <StackScreen title="Widgets">
      <ScreenScroll>
        <View style={styles.wallpaper}>
          <GradientFill />
          <WidgetPreview game={game} size="medium" />
          <WidgetPreview game={game} size="small" />
        </View>
        {game && games.length > 1 && (
          <Select
            variant="field"
            label="Game in this preview"
            options={listGameOptions(games)}
            value={game.appId}
            onChange={setAppId}
          />
        )}
        <SectionTitle title="Add a widget" />
        <StepList>
          {STEPS.map(step => (
            <AppText key={step}>{step}</AppText>
          ))}
        </StepList>
        <Caption align="center">
          A widget shows your last check. Your phone may delay its updates.
        </Caption>
      </ScreenScroll>
    </StackScreen>
  );
}
