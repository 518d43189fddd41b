import { type ReactElement, useState } from 'react';
import { PromptSheet } from '../../components/PromptSheet/PromptSheet';
import { SettingsRow } from '../../components/SettingsRow/SettingsRow';
import { calculateBaselineMedian } from '../../domain/baseline';
import { parsePositiveAmount } from '../../domain/input/parseAmount';
import { METRICS } from '../../domain/metrics';
import type { Game } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDailyTotals, selectReportDates } from '../../store/selectors';
import { setAlertThreshold } from '../../store/thunks/alerts';
import {
  describeAmountProblem,
  type FieldResult,
} from '../../utils/fieldParsers';
import { formatQuantity } from '../../utils/formatNumbers';

function parseThreshold(text: string): FieldResult<number | null> {
  return text.trim() === ''
    ? { value: null }
    : describeAmountProblem(parsePositiveAmount(text, 'count'));
}

interface ThresholdRowProps {
  game: Game;
  onAlertEnabled(): void;
}

export function ThresholdRow({
  game,
  onAlertEnabled,
}: ThresholdRowProps): ReactElement {
  const { appId, name, alertThreshold } = game;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectReportDates).wishlist;
  const totals = useAppSelector(state => selectDailyTotals(state, appId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const baselineMedian = calculateBaselineMedian(
    METRICS.wishlist_adds,
    totals,
    today,
  );
  const hint =
    baselineMedian === null
      ? 'Too few reports for a typical day'
      : `A typical day has ${formatQuantity(
          Math.round(baselineMedian),
          'add',
        )}`;

  async function saveThreshold(threshold: number | null): Promise<void> {
    await dispatch(setAlertThreshold(appId, threshold));
    if (threshold !== null) {
      onAlertEnabled();
    }
  }

  return (
    <>
      <SettingsRow
        icon={alertThreshold === null ? 'bell-slash' : 'bell'}
        label={name}
        description={hint}
        value={
          alertThreshold === null
            ? 'Off'
            : formatQuantity(alertThreshold, 'add')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PromptSheet
          title={name}
          message="Get an alert when a GMT day reaches this many wishlist adds. Leave it empty for no alert."
          label="Alert threshold"
          hint={hint}
          inputMode="numeric"
          initialText={String(alertThreshold ?? '')}
          parseText={parseThreshold}
          saveValue={saveThreshold}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
