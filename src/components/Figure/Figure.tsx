import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsChecking } from '../../store/selectors';
import { estimateTextWidth } from '../../styles/typography';
import { AppText, type AppTextProps } from '../AppText/AppText';
import { Shimmer } from '../Shimmer/Shimmer';

interface FigureProps extends AppTextProps {
  text: string;
  /** The figure lacks days, so a running check will change it. */
  isIncomplete: boolean;
  isOnHeader?: boolean;
}

/** A figure, or a shimmer while a check is loading its days. */
export function Figure({
  text,
  isIncomplete,
  isOnHeader,
  variant = 'item',
  ...textProps
}: FigureProps): ReactElement {
  const isLoading = useAppSelector(
    state => isIncomplete && selectIsChecking(state),
  );
  return isLoading ? (
    <Shimmer
      width={estimateTextWidth('$00,000', variant)}
      variant={variant}
      isOnHeader={isOnHeader}
    />
  ) : (
    <AppText
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}>
      {text}
    </AppText>
  );
}
