import { type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { RowGroup } from '../../components/Card/Card';
import { ChoiceRow } from '../../components/ChoiceRow/ChoiceRow';
import { DateRangePicker } from '../../components/DateRangePicker/DateRangePicker';
import { Column } from '../../components/Layout/Layout';
import { NoGamesState } from '../../components/NoGamesState/NoGamesState';
import { ScreenScroll } from '../../components/Screen/Screen';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import {
  EXPORT_FORMATS,
  EXPORT_TYPES,
  type ExportType,
} from '../../domain/csv/csvRows';
import { type RangeSelection, resolveRange } from '../../domain/rangeSelection';
import { WEEK_DAY_COUNT } from '../../domain/reportDates';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectGames, selectReportDates } from '../../store/selectors';
import { ExportFooter } from './ExportFooter';
import { GamesField } from './GamesField';

const TYPE_TEXTS: Record<ExportType, { label: string; description: string }> = {
  wishlistByDay: {
    label: 'Wishlist by day',
    description: 'Adds, removals, purchases and gifts',
  },
  salesByDay: {
    label: 'Sales by day',
    description: 'Gross, returns, taxes, net and units',
  },
  wishlistByCountry: {
    label: 'Wishlist by country',
    description: 'A row for each day and country',
  },
  salesInDetail: {
    label: 'Sales in detail',
    description: 'By package, country, platform and discount',
  },
};

export function ExportScreen({
  route: { params },
}: ScreenProps<'Export'>): ReactElement {
  const games = useAppSelector(selectGames);
  const [selectedAppIds, setSelectedAppIds] = useState(
    params ? [params.appId] : games.map(game => game.appId),
  );
  const [type, setType] = useState<ExportType>('salesByDay');
  const [rangeSelection, setRangeSelection] =
    useState<RangeSelection>(WEEK_DAY_COUNT);
  const today = useAppSelector(selectReportDates)[EXPORT_FORMATS[type].report];

  if (games.length === 0) {
    return (
      <StackScreen title="Export CSV">
        <ScreenScroll>
          <NoGamesState />
        </ScreenScroll>
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Export CSV">
      <ScreenScroll>
        <GamesField
          games={games}
          selectedAppIds={selectedAppIds}
          onChange={setSelectedAppIds}
        />
        <Column gap="sm" role="radiogroup" aria-label="Report">
          <AppText variant="bodyStrong">Report</AppText>
          <RowGroup>
            {EXPORT_TYPES.map(option => (
              <ChoiceRow
                key={option}
                {...TYPE_TEXTS[option]}
                isSelected={option === type}
                onPress={() => setType(option)}
              />
            ))}
          </RowGroup>
        </Column>
        <Column gap="sm">
          <AppText variant="bodyStrong">Date range</AppText>
          <DateRangePicker
            selection={rangeSelection}
            today={today}
            onChange={setRangeSelection}
          />
        </Column>
      </ScreenScroll>
      <ExportFooter
        request={{
          type,
          games: games.filter(({ appId }) => selectedAppIds.includes(appId)),
          range: resolveRange(rangeSelection, today),
        }}
      />
    </StackScreen>
  );
}
