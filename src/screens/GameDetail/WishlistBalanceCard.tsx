import { type ReactElement, useState } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import {
  Explainable,
  InfoIcon,
} from '../../components/Explainable/Explainable';
import { Figure } from '../../components/Figure/Figure';
import { Icon } from '../../components/Icon/Icon';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { Column, Row } from '../../components/Layout/Layout';
import { PromptSheet } from '../../components/PromptSheet/PromptSheet';
import { Touchable } from '../../components/Touchable/Touchable';
import { parseAmount } from '../../domain/input/parseAmount';
import { addDays } from '../../domain/reportDates';
import type { IsoDate } from '../../domain/types';
import {
  calculateWishlistBalance,
  type WishlistBalance,
} from '../../domain/wishlistBalance';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDailyTotals, selectReportDates } from '../../store/selectors';
import { saveWishlistBalance } from '../../store/thunks/reports';
import { EXPLANATIONS } from '../../utils/explanations';
import { describeAmountProblem } from '../../utils/fieldParsers';
import { formatShortDate } from '../../utils/formatDates';
import { formatCount, NO_VALUE } from '../../utils/formatNumbers';
import { styles } from './styles';

function describeBalance(
  balance: WishlistBalance,
  today: IsoDate,
): string | null {
  if (balance.status === 'needsEntry') {
    return balance.hasGap
      ? 'Some days were missed. Tap to enter it again'
      : 'Tap to enter it from Steamworks';
  }
  if (balance.status === 'notLoaded') {
    return 'Some days are not loaded yet';
  }
  return balance.throughDate < today
    ? `Through ${formatShortDate(balance.throughDate)}`
    : null;
}

function BalanceSheet({
  appId,
  onClose,
}: {
  appId: number;
  onClose(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  // Fixed on opening, because the user looks up the total for this date.
  const [yesterday] = useState(
    addDays(useAppSelector(selectReportDates).wishlist, -1),
  );
  return (
    <PromptSheet
      title="Total wishlists"
      message="Valve reports daily changes, but no total. Enter the one that Steamworks shows, and Launchtally adds each later day to it."
      label={`Total through ${formatShortDate(yesterday)} (GMT)`}
      inputMode="numeric"
      initialText=""
      parseText={text => describeAmountProblem(parseAmount(text, 'count'))}
      saveValue={balance =>
        dispatch(saveWishlistBalance(appId, balance, yesterday))
      }
      onClose={onClose}
    />
  );
}

export function WishlistBalanceCard({
  appId,
}: {
  appId: number;
}): ReactElement {
  const today = useAppSelector(selectReportDates).wishlist;
  const totals = useAppSelector(state => selectDailyTotals(state, appId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const balance = calculateWishlistBalance(totals, today);
  const isEditable =
    balance.status === 'known'
      ? balance.source === 'user'
      : balance.status === 'needsEntry';
  const note = describeBalance(balance, today);
  const card = (
    <Card style={styles.balanceCard}>
      <LabeledValue
        value={
          <Figure
            variant="section"
            text={
              balance.status === 'known'
                ? formatCount(balance.balance)
                : NO_VALUE
            }
            isIncomplete={balance.status === 'notLoaded'}
          />
        }>
        <Row gap="md">
          <IconBadge icon="heart" tone="accent" />
          <Column grow>
            <AppText variant="bodyStrong">
              Total wishlists{' '}
              {isEditable ? (
                <Icon name="pen" size={11} color="outline" />
              ) : (
                <InfoIcon />
              )}
            </AppText>
            {note !== null && <Caption>{note}</Caption>}
          </Column>
        </Row>
      </LabeledValue>
    </Card>
  );
  return (
    <>
      {isEditable ? (
        <Touchable onPress={() => setIsSheetOpen(true)}>{card}</Touchable>
      ) : (
        <Explainable explanation={EXPLANATIONS.wishlistBalance}>
          {card}
        </Explainable>
      )}
      {isSheetOpen && (
        <BalanceSheet appId={appId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
