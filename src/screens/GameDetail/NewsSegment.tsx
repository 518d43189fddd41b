import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { RowGroup } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Icon } from '../../components/Icon/Icon';
import { Column } from '../../components/Layout/Layout';
import { NotLoadedState } from '../../components/NotLoadedState/NotLoadedState';
import { ScreenScroll } from '../../components/Screen/Screen';
import { Touchable } from '../../components/Touchable/Touchable';
import { getLocalDate } from '../../domain/reportDates';
import type { NewsItem } from '../../domain/types';
import { useLinkOpener } from '../../hooks/useLinkOpener';
import { useAppSelector } from '../../store/hooks';
import { selectStoreSnapshot } from '../../store/selectors';
import { formatLongDate } from '../../utils/formatDates';
import { GameBanners } from './GameBanners';
import { styles } from './styles';

/** A URL from Valve is untrusted, and another scheme could launch any app. */
function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

function NewsRow({ item }: { item: NewsItem }): ReactElement {
  const openLink = useLinkOpener();
  const texts = (
    <Column grow>
      <AppText variant="item">{item.title}</AppText>
      <Caption>{formatLongDate(getLocalDate(item.publishedAt))}</Caption>
    </Column>
  );
  return isWebUrl(item.url) ? (
    <Touchable
      role="link"
      onPress={() => openLink(item.url)}
      style={styles.linkRow}>
      {texts}
      <Icon name="arrow-up-right-from-square" size={13} color="textSecondary" />
    </Touchable>
  ) : (
    <View style={styles.linkRow}>{texts}</View>
  );
}

export function NewsSegment({ appId }: { appId: number }): ReactElement {
  const items = useAppSelector(
    state => selectStoreSnapshot(state, appId).news?.value,
  );
  return (
    <ScreenScroll>
      <GameBanners appId={appId} />
      {!items && (
        <NotLoadedState
          appId={appId}
          icon="newspaper"
          title="News is not loaded yet."
        />
      )}
      {items?.length === 0 && (
        <EmptyState
          icon="newspaper"
          title="No news yet."
          message="Announcements that you post on Steam appear here."
        />
      )}
      {items && items.length > 0 && (
        <RowGroup>
          {items.map(item => (
            <NewsRow key={item.gid} item={item} />
          ))}
        </RowGroup>
      )}
    </ScreenScroll>
  );
}
